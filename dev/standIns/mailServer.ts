import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { StandIn } from './standIn';

export interface ReceivedMail {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; content: Buffer }[];
}

const refusal = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

export class MailServer extends StandIn<ReceivedMail> {
  readonly settings = {
    host: '127.0.0.1',
    port: 0,
    user: 'shop',
    secret: randomUUID() as string,
    from: 'service@example.com',
  };

  private readonly smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === this.settings.secret
        ? done(null, { user: username })
        : done(refusal(535, 'Wrong password')),
    onRcptTo: (_address, _session, done) => {
      if (this.behaviour.outcome === 'fail')
        done(refusal(451, 'Try again later'));
      else if (this.behaviour.outcome === 'decline')
        done(refusal(550, 'No such mailbox'));
      else done();
    },
    onData: (stream, { envelope }, done) => {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      this.take(stream, to).then(() => done(), done);
    },
  });

  async start() {
    const server = this.smtp.listen(0, this.settings.host);
    await once(server, 'listening');
    this.settings.port = (server.address() as AddressInfo).port;
    return this;
  }

  close() {
    return new Promise<void>(resolve => this.smtp.close(() => resolve()));
  }

  private async take(stream: NodeJS.ReadableStream, to: string) {
    const { from, subject, text, html, attachments } =
      await simpleParser(stream);
    this.received.push({
      to,
      from: from.text,
      subject,
      text,
      html: html || '',
      attachments,
    });
    await this.beforeAnswering();
    if (this.behaviour.outcome === 'loseReply')
      throw refusal(421, 'Closing the connection');
  }
}
