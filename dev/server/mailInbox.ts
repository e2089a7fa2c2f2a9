import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@rackmates/server/infrastructure/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: Mail[];
  /** Returns the six-digit code in the newest mail to `address`. */
  findLatestCode: (address: string) => string | undefined;
  /** While set, the server refuses every mail. */
  setFailing: (isFailing: boolean) => void;
  close: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every mail in memory. */
export async function startMailInbox(onMail?: (mail: Mail) => void): Promise<MailInbox> {
  const mails: Mail[] = [];
  let shouldFail = false;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then(async (content) => {
          if (shouldFail) throw new Error('The inbox is set to fail');
          const { subject = '', text = '' } = await PostalMime.parse(content);
          const mail = { to: envelope.rcptTo.map(({ address }) => address).join(), subject, text };
          mails.push(mail);
          onMail?.(mail);
        })
        .then(() => callback(), callback);
    },
  });
  // A client that drops its connection is no failure of the inbox.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    findLatestCode: (address) =>
      mails.findLast(({ to }) => to === address)?.text.match(/\b\d{6}\b/)?.[0],
    setFailing(isFailing) {
      shouldFail = isFailing;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
