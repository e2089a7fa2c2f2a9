import { createTransport } from 'nodemailer';
import type { Config } from './config';

/** Below the app's request timeout, so that the user sees `mail_unavailable`. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>;
}

export interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Whether the SMTP server refused the recipient permanently. */
export function isRecipientRejected({ command, responseCode = 0 }: SmtpError): boolean {
  return command === 'RCPT TO' && responseCode >= 500;
}

/** `timeoutMs` bounds the whole exchange; an idle timeout would restart with every received byte. */
export function createSmtpMailer(
  config: Pick<Config, 'smtpUrl' | 'isSmtpTlsRequired' | 'mailFrom'>,
  timeoutMs: number = SMTP_TIMEOUT_MS,
): Mailer {
  const transport = createTransport({ url: config.smtpUrl, requireTLS: config.isSmtpTlsRequired });
  return {
    async sendMail(mail) {
      const signal = AbortSignal.timeout(timeoutMs);
      await transport.sendMail({ ...mail, from: config.mailFrom, signal });
    },
  };
}
