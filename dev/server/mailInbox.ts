import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@rackmates/server/infrastructure/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export const LINK_PATTERN = /https?:\/\/\S+/g;

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: Mail[];
  /** Returns the six-digit code in the newest mail to `address`. */
  findLatestCode: (address: string) => string | undefined;
  /** Returns the sign-in link in the newest mail to `address`. */
  findLatestLink: (address: string) => string | undefined;
  /** The server refuses these recipients permanently. */
  unknownAddresses: Set<string>;
  /** While set, the server refuses every mail. */
  setFailing: (isFailing: boolean) => void;
  close: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every mail in memory. */
export async function startMailInbox(onMail?: (mail: Mail) => void): Promise<MailInbox> {
  const mails: Mail[] = [];
  const unknownAddresses = new Set<string>();
  let shouldFail = false;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _, callback) =>
      callback(unknownAddresses.has(address) ? new Error('No such mailbox') : null),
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
  const findLatestMatch = (address: string, pattern: RegExp): string | undefined =>
    mails.findLast(({ to }) => to === address)?.text.match(pattern)?.[0];
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    unknownAddresses,
    findLatestCode: (address) => findLatestMatch(address, /\b\d{6}\b/),
    findLatestLink: (address) => findLatestMatch(address, LINK_PATTERN),
    setFailing(isFailing) {
      shouldFail = isFailing;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
