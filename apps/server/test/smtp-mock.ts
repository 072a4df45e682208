import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from './temporary-files';

async function createCertificate() {
  const directory = await createTemporaryDirectory();
  const command = 'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem -days 1 -subj /CN=127.0.0.1';
  await promisify(execFile)('openssl', [...command.split(' '), '-addext', 'subjectAltName=IP:127.0.0.1'], {
    cwd: directory,
  });
  const certificatePath = join(directory, 'certificate.pem');
  return { certificatePath, key: await readFile(join(directory, 'key.pem')), cert: await readFile(certificatePath) };
}

/** An SMTP server on loopback with STARTTLS, a self-signed certificate and a login. It stops with the current test. */
export async function startSmtpMock(options = {}) {
  const { certificatePath, key, cert } = await createCertificate();
  const messages = [];
  const server = new SMTPServer({
    key,
    cert,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, callback) =>
      callback(password === 'p@ss' ? null : new Error('Invalid login'), { user: username }),
    async onData(stream, { envelope, secure }, callback) {
      messages.push({ to: envelope.rcptTo[0].address, isEncrypted: secure, source: await text(stream) });
      callback();
    },
    ...options,
  });
  // A client that rejects the certificate resets the connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  return {
    url: `smtp://streetball:p%40ss@127.0.0.1:${server.server.address().port}`,
    certificatePath,
    messages,
    getLatestCode: () => messages.at(-1).source.match(/^Subject: (\d{6})/m)[1],
  };
}
