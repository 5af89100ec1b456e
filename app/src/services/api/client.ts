import { Refusal, type Problem } from '@pilotlight/domain';
import axios, {
  type AxiosRequestConfig,
  type CreateAxiosDefaults,
} from 'axios';

const timeoutMs = 15_000;

/** No answer came from our server, so the request may or may not have taken effect. */
export class Unreachable extends Error {
  constructor() {
    super('The server cannot be reached. Check your connection and try again.');
  }
}

export const isUnauthorized = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status === 401;

/** Whether the very same request may yet succeed. */
export function isTemporary(error: unknown): boolean {
  return (
    !(error instanceof Refusal) ||
    error.status >= 500 ||
    [401, 408, 429].includes(error.status)
  );
}

export interface Authorizer {
  /** Calls `send` with an access token, and once more with a new one if that is refused. */
  withToken<T>(send: (accessToken: string) => Promise<T>): Promise<T>;
}

type Options = Pick<
  AxiosRequestConfig,
  | 'params'
  | 'signal'
  | 'timeout'
  | 'headers'
  | 'responseType'
  | 'onUploadProgress'
>;

/** Every call either gives its answer, or throws a `Refusal` or `Unreachable`. */
export class ApiClient {
  serverUrl = '';
  authorizer: Authorizer | null = null;
  private readonly http;

  constructor(defaults?: CreateAxiosDefaults) {
    // Browsers still send their own origin's cookie. Phones keep none: they have the keystore.
    this.http = axios.create({
      timeout: timeoutMs,
      validateStatus: null,
      withCredentials: false,
      ...defaults,
    });
  }

  get = <T>(url: string, options?: Options) =>
    this.request<T>({ ...options, url });
  delete = <T>(url: string, options?: Options) =>
    this.request<T>({ ...options, url, method: 'delete' });
  post = <T>(url: string, data: unknown = {}, options?: Options) =>
    this.request<T>({ ...options, url, data, method: 'post' });
  put = <T>(url: string, data: unknown, options?: Options) =>
    this.request<T>({ ...options, url, data, method: 'put' });
  patch = <T>(url: string, data: unknown, options?: Options) =>
    this.request<T>({ ...options, url, data, method: 'patch' });

  /** For routes that need no sign-in. */
  async anonymous<T>(config: AxiosRequestConfig): Promise<T> {
    const { status, data } = await this.http
      .request<T & { error?: Problem }>({ baseURL: this.serverUrl, ...config })
      .catch(() => {
        throw new Unreachable();
      });
    if (status >= 400) {
      const {
        code = 'failed',
        message = `The server answered with error ${status}.`,
        fields,
      } = data?.error ?? {};
      throw new Refusal(status, code, message, fields);
    }
    // A hotel's or café's sign-in page answers 200 too.
    if (!config.responseType && typeof data !== 'object')
      throw new Unreachable();
    return data;
  }

  /** For downloads and the like, which other libraries make. `use` throws a 401 `Refusal` to get a new token. */
  authorized<T>(
    path: string,
    use: (request: {
      url: string;
      headers: Record<string, string>;
    }) => Promise<T>,
  ): Promise<T> {
    if (!this.authorizer)
      return Promise.reject(new Refusal(401, 'unauthorized', 'Sign in first.'));
    return this.authorizer.withToken(token =>
      use({
        url: this.serverUrl + path,
        headers: { Authorization: `Bearer ${token}` },
      }),
    );
  }

  private request<T>(config: AxiosRequestConfig & { url: string }): Promise<T> {
    return this.authorized(config.url, ({ headers }) =>
      this.anonymous<T>({
        ...config,
        headers: { ...config.headers, ...headers },
      }),
    );
  }
}
