import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';

async function createCertificate(directory: string) {
  const command = 'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem -days 1 -subj /CN=127.0.0.1';
  await promisify(execFile)('openssl', [...command.split(' '), '-addext', 'subjectAltName=IP:127.0.0.1'], {
    cwd: directory,
  });
  const certificatePath = join(directory, 'certificate.pem');
  return { certificatePath, key: await readFile(join(directory, 'key.pem')), cert: await readFile(certificatePath) };
}

/** An SMTP server on loopback with STARTTLS, a self-signed certificate and a login. */
export async function startSmtpMock(options = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'streetball-smtp-'));
  const { certificatePath, key, cert } = await createCertificate(directory);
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

  return {
    url: `smtp://streetball:p%40ss@127.0.0.1:${server.server.address().port}`,
    certificatePath,
    messages,
    getLatestCode: () => messages.at(-1).source.match(/^Subject: (\d{6})/m)[1],
    async stop() {
      await new Promise((resolve) => server.close(resolve));
      await rm(directory, { recursive: true });
    },
  };
}
