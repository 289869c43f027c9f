import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../../config/limits';
import type { ServicePlatform } from '../../platform/types';
import { subscribeToAbort, waitForDelay } from './abortSignals';
import { ApiError, createResponseError } from './ApiError';

const MAX_RETRY_AFTER_WAIT_MS = 60_000;
const THROTTLING_STATUSES = [429, 503];

export interface HttpRequest<Body> extends Pick<AxiosRequestConfig, 'params' | 'data' | 'headers' | 'responseType'> {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  signal?: AbortSignal;
  /** The status of success; 204 for a route that answers with no body. */
  expectedStatus?: 200 | 204;
  /** Tells our server's answer from a proxy's or a captive portal's. By default, any JSON object or array is ours. */
  isExpectedBody?: (body: Partial<Body>) => boolean;
}

/** Sends requests with an inactivity timeout, one retry, and the pause that `Retry-After` asks for. */
export class HttpTransport {
  private readonly client: AxiosInstance;
  private readonly closeController = new AbortController();
  private resumeAtMs = 0;

  constructor({ apiBaseUrl, httpAdapter }: Pick<ServicePlatform, 'apiBaseUrl' | 'httpAdapter'>) {
    this.client = axios.create({ baseURL: apiBaseUrl, adapter: httpAdapter, validateStatus: null });
  }

  /** Returns the body of a successful response, or throws an `ApiError`. */
  async send<Body>({
    expectedStatus = 200,
    isExpectedBody = () => true,
    ...request
  }: HttpRequest<Body>): Promise<Body> {
    const controller = new AbortController();
    const unsubscribe = subscribeToAbort([request.signal, this.closeController.signal], () => controller.abort());
    try {
      const response = await this.sendWithRetry(request, controller.signal);
      const isJsonOrBinary = typeof response.data === 'object' && response.data !== null;
      const isExpected = expectedStatus === 204 || (isJsonOrBinary && isExpectedBody(response.data));
      if (response.status === expectedStatus && isExpected) return response.data as Body;
      throw createResponseError(describeRoute(request), response);
    } finally {
      unsubscribe();
    }
  }

  /** Aborts the requests in flight and every later one. */
  close(): void {
    this.closeController.abort();
  }

  private async sendWithRetry(request: AxiosRequestConfig, signal: AbortSignal): Promise<AxiosResponse> {
    try {
      const response = await this.sendOnce(request, signal);
      if (getRetryAfterMs(response) === null) return response;
    } catch (error) {
      if (!(error instanceof ApiError && error.kind === 'network')) throw error;
    }
    return this.sendOnce(request, signal);
  }

  private async sendOnce(request: AxiosRequestConfig, signal: AbortSignal): Promise<AxiosResponse> {
    const delayMs = this.resumeAtMs - performance.now();
    if (delayMs > MAX_RETRY_AFTER_WAIT_MS) {
      throw new ApiError('throttled', `Retry-After defers ${describeRoute(request)} by ${Math.round(delayMs)} ms`);
    }
    if (delayMs > 0) await waitForDelay(delayMs, signal);

    const response = await this.sendWithTimeout(request, signal);
    const retryAfterMs = getRetryAfterMs(response);
    if (retryAfterMs !== null) this.resumeAtMs = Math.max(this.resumeAtMs, performance.now() + retryAfterMs);
    return response;
  }

  /** axios's own `timeout` limits the whole call on Android, which would end a slow upload that is progressing. */
  private async sendWithTimeout(request: AxiosRequestConfig, signal: AbortSignal): Promise<AxiosResponse> {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const unsubscribe = subscribeToAbort([signal], abortRequest);
    let timer: ReturnType<typeof setTimeout> | null = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    const restartTimer = () => {
      if (timer === null) return;
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    };

    try {
      const progressHandlers = { onUploadProgress: restartTimer, onDownloadProgress: restartTimer };
      return await this.client.request({ ...request, ...progressHandlers, signal: controller.signal });
    } catch (error) {
      if (signal.aborted) throw new ApiError('aborted', `${describeRoute(request)} was aborted`);
      const cause = controller.signal.aborted ? `no progress for ${REQUEST_TIMEOUT_MS} ms` : String(error);
      throw new ApiError('network', `${describeRoute(request)} received no response: ${cause}`);
    } finally {
      clearTimeout(timer);
      timer = null;
      unsubscribe();
    }
  }
}

function describeRoute({ method, url }: AxiosRequestConfig): string {
  return `${method} ${url}`;
}

/** `Retry-After` holds seconds or an HTTP date. A date is compared with the response's own, not the device clock. */
function getRetryAfterMs({ status, headers }: AxiosResponse): number | null {
  if (!THROTTLING_STATUSES.includes(status)) return null;
  const value = String(headers['retry-after']);
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.parse(String(headers.date));
  return Number.isNaN(delayMs) ? null : delayMs;
}
