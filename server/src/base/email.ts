import nodemailer from 'nodemailer';
import { ApiError } from '../errors';

export interface EmailMessage {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  send(message: EmailMessage): Promise<void>;
}

/** One line a message, whatever people typed into it. */
export const loggingSender = (log: (line: string) => void): EmailSender => ({
  async send({ to, subject, text }) {
    log(`Email to ${to}: ${subject} | ${text}`.replace(/[\s\p{Cc}]+/gu, ' '));
  },
});

// Shorter than the app's own time-out, so that it hears why nothing was sent.
const SMTP_TIMEOUT_MS = 10_000;

export function smtpSender(url: string, from: string, log: (line: string) => void): EmailSender {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message) {
      try {
        await transport.sendMail({ from, ...message });
      } catch (error) {
        log(`Could not send email to ${message.to}: ${String(error)}`);
        throw new ApiError(502, 'email_failed', 'The email could not be sent. Try again shortly.');
      }
    },
  };
}
