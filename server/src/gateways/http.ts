import http from 'node:http';
import https from 'node:https';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { permittedAddresses, type Endpoint } from './endpoint';
import { GatewayError } from './errors';

const client = axios.create({
  // Either of these would lead to an address that was never checked.
  proxy: false,
  maxRedirects: 0,
  // Without keep-alive, so that a stale socket never leaves a charge in doubt.
  httpAgent: new http.Agent(),
  httpsAgent: new https.Agent(),
  maxContentLength: 64 * 1024,
  responseType: 'text',
  validateStatus: null,
  headers: { 'User-Agent': 'Pilotlight' },
});

export const isPermittedScheme = (url: URL | null, allowPrivate: boolean) =>
  url?.protocol === 'https:' || (allowPrivate && url?.protocol === 'http:');

function failureFrom({ service }: Endpoint<unknown>, error: unknown) {
  const code = (isAxiosError(error) && error.code) || '';
  if (code === 'ECONNREFUSED')
    return new GatewayError(service, 'notSent', 'could not be reached.');
  if (/CERT|UNABLE_TO_VERIFY/.test(code))
    return new GatewayError(
      service,
      'notSent',
      'has a certificate that cannot be trusted.',
    );
  return new GatewayError(
    service,
    'unknown',
    code === 'ERR_CANCELED'
      ? 'did not answer in time.'
      : 'gave no answer that could be read.',
  );
}

/** The one way out to an address that a shop chose. */
export async function request(
  endpoint: Endpoint<unknown>,
  options: AxiosRequestConfig & { url: string; signal: AbortSignal },
) {
  const { service, allowPrivate } = endpoint;
  const url = new URL(options.url);
  if (!isPermittedScheme(url, allowPrivate))
    throw new GatewayError(
      service,
      'notSent',
      'needs an address that starts with https://.',
    );
  const addresses = await permittedAddresses(
    endpoint,
    url.hostname,
    options.signal,
  );

  const reply = await client
    .request<string>({
      ...options,
      url: url.href,
      lookup: (_host, _options, found) =>
        found(
          null,
          addresses.map(({ address }) => address),
        ),
    })
    .catch((error: unknown) => {
      throw failureFrom(endpoint, error);
    });
  if (reply.status === 401 || reply.status === 403)
    throw new GatewayError(
      service,
      'notSent',
      `did not accept the shop’s ${options.auth ? 'user name and password' : 'secret'}.`,
    );
  if (reply.status >= 300 && reply.status < 400)
    throw new GatewayError(
      service,
      'unknown',
      'redirects elsewhere. Enter its final address.',
    );
  return reply;
}

export const unexpectedStatus = (
  { service }: Endpoint<unknown>,
  status: number,
) =>
  new GatewayError(service, 'unknown', `answered with an error (${status}).`);
