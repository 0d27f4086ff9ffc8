import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const refusal = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

/** A real mail server on loopback. Set `mood` to make it misbehave, and `answer()` when it is slow. */
export async function startSmtp() {
  const held: (() => void)[] = [];
  const mail = {
    url: '',
    mood: 'well' as 'well' | 'busy' | 'no_such_user' | 'hanging' | 'slow',
    mostBytes: Infinity,
    inbox: [] as { to: string; source: string }[],
    /** The messages for an address, with long lines joined again. */
    for: (address: string) =>
      mail.inbox
        .filter(({ to }) => to === address)
        .map(({ source }) => source.replace(/=\r\n/g, '')),
    answer: () => held.splice(0).forEach((goOn) => goOn()),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      if (mail.mood !== 'hanging') done();
    },
    onRcptTo(_address, _session, done) {
      if (mail.mood === 'busy') return done(refusal(451, 'Try later'));
      done(mail.mood === 'no_such_user' ? refusal(550, 'No such user') : undefined);
    },
    async onData(stream, { envelope }, done) {
      const source = await text(stream);
      if (source.length > mail.mostBytes) return done(refusal(552, 'Too large'));
      mail.inbox.push({ to: envelope.rcptTo[0].address, source });
      if (mail.mood === 'slow') held.push(done);
      else done();
    },
  });
  smtp.on('error', () => undefined);
  const listening = smtp.listen(0, '127.0.0.1');
  await once(listening, 'listening');
  mail.url = `smtp://127.0.0.1:${listening.address().port}`;
  return mail;
}
