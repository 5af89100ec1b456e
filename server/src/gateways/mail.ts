import type { Markup, ServiceSettings, Shop } from '@pilotlight/domain';
import { createTransport, type NodemailerError } from 'nodemailer';
import { isPublicAddress, permittedAddresses, type Endpoint } from './endpoint';
import { GatewayError } from './errors';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: Markup;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface MailGateway {
  /** Resolves once the mail server has taken it, or throws a `GatewayError`. */
  send(mail: Mail): Promise<void>;
}

const implicitTlsPort = 465;

function failureFrom({
  code,
  message,
  command,
  responseCode = 0,
}: NodemailerError) {
  const failure = (...terms: [GatewayError['fate'], string]) =>
    new GatewayError('mail', ...terms);
  if (code === 'EAUTH' || responseCode === 530)
    return failure('notSent', 'did not accept the user name and password.');
  if (code === 'ETLS' || /certificate/.test(message))
    return failure(
      'notSent',
      'could not make a secure connection. Check its name and port.',
    );
  if (code === 'EABORT' || code === 'ETIMEDOUT')
    return failure('unknown', 'did not answer in time.');
  if (responseCode >= 500 && command === 'MAIL FROM')
    return failure('notSent', 'will not send from the shop’s address.');
  if (responseCode >= 500 && command === 'RCPT TO')
    return failure('rejected', 'refused that email address.');
  if (responseCode >= 500 && code === 'EMESSAGE')
    return failure('rejected', 'refused the message.');
  if (responseCode >= 400)
    return failure('notSent', 'is not taking mail at the moment.');
  return failure('unknown', 'could not be reached. Check its name and port.');
}

export function mailGateway(
  endpoint: Endpoint<ServiceSettings['mail']>,
  shop: Shop,
): MailGateway {
  const { host, port, user, secret, from } = endpoint.settings;
  return {
    send: ({ to, subject, text, html, attachments }) =>
      endpoint.exchange(async signal => {
        const [{ address }] = await permittedAddresses(endpoint, host, signal);
        await createTransport({
          host: address,
          servername: host === address ? undefined : host,
          port,
          secure: port === implicitTlsPort,
          requireTLS: isPublicAddress(address),
          auth: user ? { user, pass: secret } : undefined,
          disableFileAccess: true,
          disableUrlAccess: true,
        })
          .sendMail({
            from: { name: shop.name, address: from },
            replyTo: shop.email ?? undefined,
            to: { name: '', address: to },
            subject,
            text,
            html: html?.text,
            attachments,
            signal,
          })
          .catch((error: NodemailerError) => {
            throw failureFrom(error);
          });
      }),
  };
}
