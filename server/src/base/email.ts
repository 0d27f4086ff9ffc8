import nodemailer from 'nodemailer';

export interface EmailMessage {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
  messageId?: string;
}

/** Only the outbox calls it: see `outbox/send.ts`. */
export interface EmailSender {
  send(message: EmailMessage): Promise<void>;
}

/** Its message is for whoever waits for the email, and its cause for the log. */
export class EmailFailure extends Error {
  constructor(
    message: string,
    readonly kind: 'passing' | 'final' | 'too_large',
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

/** One line a message, whatever people typed into it. */
export const loggingSender = (log: (line: string) => void): EmailSender => ({
  async send({ to, subject, text, attachments = [] }) {
    const attached = attachments.map(({ filename }) => ` | Attached: ${filename}`).join('');
    log(`Email to ${to}: ${subject} | ${text}${attached}`.replace(/[\s\p{Cc}]+/gu, ' '));
  },
});

// Nobody waits for these. The last is long, since giving up on a message that a slow server has
// taken would send it twice.
const SMTP_TIMEOUTS = {
  connectionTimeout: 15_000,
  greetingTimeout: 20_000,
  socketTimeout: 120_000,
};

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** A refused sign-in or sender is the operator's to mend, so the email waits for that. */
function failureOf(error: SmtpError): EmailFailure {
  const { code, command, responseCode = 0 } = error;
  const failure = (cause: string, kind: EmailFailure['kind'] = 'passing'): EmailFailure =>
    new EmailFailure(`The mail server ${cause}.`, kind, error);
  if (responseCode >= 500) {
    if (command === 'RCPT TO') return failure('refused this address', 'final');
    if (responseCode === 552) return failure('found the email too large', 'too_large');
    if (command === 'DATA') return failure('refused this email', 'final');
    return failure('does not let this server send email');
  }
  if (responseCode >= 400) return failure('is not taking email just now');
  return failure(code === 'ETIMEDOUT' ? 'did not answer in time' : 'could not be reached');
}

export function smtpSender(url: string, from: string, timeouts = SMTP_TIMEOUTS): EmailSender {
  const transport = nodemailer.createTransport({ url, ...timeouts });
  return {
    async send(message) {
      await transport.sendMail({ from, ...message }).catch((error: SmtpError) => {
        throw failureOf(error);
      });
    },
  };
}
