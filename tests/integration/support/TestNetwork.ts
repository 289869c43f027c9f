import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface TestRequest {
  /** Method and path, such as `POST /sync/objects`. */
  route: string;
  config: InternalAxiosRequestConfig;
  /** Delivers the request to the server, even if the device has given up on it. */
  deliver(): Promise<AxiosResponse>;
}

export type Interceptor = (request: TestRequest) => Promise<Partial<AxiosResponse>>;

const sendOverHttp = axios.getAdapter('http');

export const dropRequest: Interceptor = () => Promise.reject(new AxiosError('Network Error'));

export const dropResponse: Interceptor = async (request) => {
  await request.deliver();
  return dropRequest(request);
};

/** Answers as a proxy or a captive portal does, without reaching the server. */
export function respondWithHtml(status: number, headers = {}): Interceptor {
  return async () => ({ status, headers, data: '<html><body>Sign in to this network</body></html>' });
}

/** The connection between one device and the real server. */
export class TestNetwork {
  readonly requests: TestRequest[] = [];
  private rules: { routePrefix: string; interceptor: Interceptor; remainingCount: number }[] = [];

  /** Hands the next `count` requests whose route starts with `routePrefix` to `interceptor`. */
  intercept(routePrefix: string, interceptor: Interceptor, count = Infinity): void {
    this.rules.push({ routePrefix, interceptor, remainingCount: count });
  }

  /** Removes the interceptors and forgets the requests so far. */
  reset(): void {
    this.rules = [];
    this.requests.length = 0;
  }

  listRequests(routePrefix: string): TestRequest[] {
    return this.requests.filter(({ route }) => route.startsWith(routePrefix));
  }

  readonly adapter = (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const deliver = () =>
      sendOverHttp({ ...config, signal: undefined, onUploadProgress: undefined, onDownloadProgress: undefined });
    const request = { route, config, deliver };
    this.requests.push(request);

    const rule = this.rules.find(
      ({ routePrefix, remainingCount }) => remainingCount > 0 && route.startsWith(routePrefix),
    );
    if (rule) rule.remainingCount -= 1;
    return new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', () => reject(new AxiosError('Aborted')));
      (rule ? rule.interceptor(request) : deliver()).then((response) => resolve({ ...response, config }), reject);
    });
  };
}
