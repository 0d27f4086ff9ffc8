import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { newEmail, verifiedAccount } from '../support/client';
import { startSmtp } from '../support/smtp';
import { newInstallation, PATIENCE, started } from './scene';

test(
  'codes go through the mail server, stay out of the log, and a refusal is explained',
  async () => {
    const inbox = new Map<string, string>();
    let isRefusing = false;
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, done) =>
        password === 'p@ss word' && !isRefusing
          ? done(null, { user: username })
          : done(new Error('Wrong password')),
      async onData(stream, { envelope }, done) {
        inbox.set(envelope.rcptTo[0].address, await text(stream));
        done();
      },
    });
    const listening = smtp.listen(0, '127.0.0.1');
    await once(listening, 'listening');
    onTestFinished(() => smtp.close());
    const { url, lines, client } = await started('start', {
      SMTP_URL: `smtp://office:p%40ss%20word@127.0.0.1:${listening.address().port}`,
      MAIL_FROM: 'Polar Service <service@example.test>',
    });

    const codeFor = (email: string) => /code is (\d{6})/.exec(inbox.get(email)!)![1];
    const { email } = await verifiedAccount({ url, codeFor });
    expect(inbox.get(email)).toContain('From: Polar Service <service@example.test>');

    const form = { name: 'Pat Doe', email: newEmail(), password: 'correct horse battery' };
    const newcomer = client((await client().post('/auth/signup', form)).token);
    isRefusing = true;
    expect(await newcomer.send('POST', '/auth/resend')).toMatchObject({
      status: 502,
      body: { message: expect.stringContaining('could not be sent') },
    });
    await expect.poll(() => lines.join('\n')).toContain('Wrong password');
    expect(lines.join('\n')).not.toMatch(new RegExp(`${codeFor(email)}|p@ss|p%40ss`));
  },
  PATIENCE,
);

test(
  'an email that a hanging mail server held up goes after a restart',
  async () => {
    const smtp = await startSmtp();
    onTestFinished(() => smtp.close());
    smtp.mood = 'hanging';
    const settings = {
      SMTP_URL: smtp.url,
      MAIL_FROM: 'a@example.test',
      ...(await newInstallation()),
    };
    const first = await started('start', settings);
    const form = { name: 'Pat Doe', email: newEmail(), password: 'correct horse battery' };
    const { token } = await first.client().post('/auth/signup', form);
    await first.stop();

    smtp.mood = 'well';
    const second = await started('start', settings);
    await expect.poll(() => smtp.for(form.email), { timeout: PATIENCE }).toHaveLength(1);
    const [, code] = /code is (\d{6})/.exec(smtp.for(form.email)[0])!;
    await second.client(token).post('/auth/verify', { code });
  },
  PATIENCE,
);
