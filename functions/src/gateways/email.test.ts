import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpEmailGateway } from './email';

const message = {
  to: 'sophie@example.com',
  subject: 'Réinitialisez votre mot de passe',
  body: 'Café <b>Lumière</b> vous invite',
};

let smtpServer;

/** Starts an SMTP server on loopback that requires a login, and returns a gateway to it. */
async function startSmtpServer(options = {}) {
  const emails = [];
  smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: password === 'smtp-password' && username }),
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      emails.push({ ...(await simpleParser(stream)), recipients });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const url = `smtp://sunup:smtp-password@127.0.0.1:${listener.address().port}`;
  return { gateway: createSmtpEmailGateway({ url, from: 'Sunup <hello@sunup.example>' }), emails };
}

afterEach(() => new Promise((resolve) => smtpServer.close(resolve)));

test('delivers accents and markup as plain text', async () => {
  const { gateway, emails } = await startSmtpServer();

  await gateway.sendEmail(message);

  expect(emails).toMatchObject([
    {
      from: { value: [{ name: 'Sunup', address: 'hello@sunup.example' }] },
      recipients: ['sophie@example.com'],
      subject: 'Réinitialisez votre mot de passe',
      text: 'Café <b>Lumière</b> vous invite\n',
      html: false,
    },
  ]);
});

test('sets the reply address', async () => {
  const { gateway, emails } = await startSmtpServer();
  const replyTo = { name: 'Côté, Zoé', address: 'zoe@example.com' };

  await gateway.sendEmail({ ...message, replyTo });

  expect(emails[0].replyTo.value).toEqual([replyTo]);
});

test('adds no header for a line break in the subject', async () => {
  const { gateway, emails } = await startSmtpServer();

  await gateway.sendEmail({ ...message, subject: 'Help\r\nBcc: other@example.com' });

  expect(emails).toMatchObject([
    { subject: 'Help Bcc: other@example.com', recipients: ['sophie@example.com'] },
  ]);
});

test('omits the address from the error for a rejected recipient', async () => {
  const { gateway } = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
  });

  await expect(gateway.sendEmail(message)).rejects.toEqual(
    new Error('SMTP command RCPT TO failed with EENVELOPE, reply code 550'),
  );
});
