import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { text } from 'node:stream/consumers';
import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../mailer';

const OPENSSL_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -keyout - -days 1 -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1';
const [key, cert] = execFileSync('openssl', OPENSSL_ARGUMENTS.split(' '), {
  encoding: 'utf8',
  stdio: 'pipe',
}).split(/(?=-----BEGIN CERTIFICATE)/);

async function getSmtpUrl(listener: Server): Promise<string> {
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  return `smtp://mailer:secret@127.0.0.1:${listener.address().port}`;
}

async function startSmtpServer(options: SMTPServerOptions) {
  const received = [];
  const server = new SMTPServer({
    ...options,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ password }, { secure }, callback) {
      received.push({ content: password, secure });
      callback(null, { user: 'mailer' });
    },
    async onData(stream, { secure }, callback) {
      received.push({ content: await text(stream), secure });
      callback();
    },
  }).on('error', () => undefined);
  return { received, url: await getSmtpUrl(server.listen(0, '127.0.0.1')) };
}

function sendMail(smtpUrl: string, timeoutMs?: number): Promise<void> {
  const config = { smtpUrl, isSmtpTlsRequired: true, mailFrom: 'no-reply@rackmates.test' };
  return createSmtpMailer(config, timeoutMs).sendMail({
    to: 'maya@rackmates.test',
    subject: 'Code',
    text: '123456',
  });
}

test('sends the credentials and the mail after STARTTLS', async () => {
  const defaultCertificates = getCACertificates();
  setDefaultCACertificates([cert]);
  onTestFinished(() => setDefaultCACertificates(defaultCertificates));
  const { received, url } = await startSmtpServer({ key, cert });
  await sendMail(url);
  expect(received).toEqual([
    { content: 'secret', secure: true },
    { content: expect.stringContaining('123456'), secure: true },
  ]);
});

test.each(['', '?requireTLS=false&ignoreTLS=true'])(
  'sends nothing to a server without STARTTLS, given the URL query "%s"',
  async (query) => {
    const { received, url } = await startSmtpServer({ disabledCommands: ['STARTTLS'] });
    await expect(sendMail(url + query)).rejects.toMatchObject({ code: 'ETLS' });
    expect(received).toEqual([]);
  },
);

test('sends nothing to a server whose certificate is not trusted', async () => {
  const { received, url } = await startSmtpServer({ key, cert });
  await expect(sendMail(url)).rejects.toThrow('self-signed certificate');
  expect(received).toEqual([]);
});

test('aborts an exchange whose reply never ends, and closes its connection', async () => {
  let isClosed = false;
  const server = createServer((socket) => {
    socket.write('220 ready\r\n');
    socket.once('data', () => {
      const timer = setInterval(() => socket.write('250-more\r\n'), 20);
      socket
        .on('error', () => undefined)
        .on('close', () => {
          clearInterval(timer);
          isClosed = true;
        });
    });
  });
  const url = await getSmtpUrl(server.listen(0, '127.0.0.1'));
  await expect(sendMail(url, 1000)).rejects.toMatchObject({ cause: { name: 'TimeoutError' } });
  await expect.poll(() => isClosed).toBe(true);
});
