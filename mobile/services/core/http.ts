import { isLoopback, problemSchema, SECOND } from '@tender/models';
import { create, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { serverAddress } from '@/services/device/serverAddress';
import type { RemoteFile } from '@/services/device/types';
import { asFailure, Failure, interrupted } from '@/utils/failure';

import { setServerTime } from './serverClock';

const TIMEOUT = 15 * SECOND;

interface HttpLinks {
  token: () => string | undefined;
  onDeadToken: (reason: string) => void;
  onReachable: (reachable: boolean) => void;
}

let links: HttpLinks | undefined;

/** The client is handed what it needs from the stores, so that it does not import them. */
export function linkHttp(given: HttpLinks): void {
  links = given;
}

/** Why the server's address must not be used, if it must not. */
export function addressProblem(): string | null {
  const [, protocol, host = ''] = /^(https?):\/\/(\[[^\]]+\]|[^:/@]+)(:\d+)?$/i.exec(serverAddress()) ?? [];
  if (!protocol)
    return "Build it with EXPO_PUBLIC_API_URL set to the server's address, such as https://tenders.example.com.";
  return protocol.toLowerCase() === 'https' || isLoopback(host)
    ? null
    : `${serverAddress()} is not encrypted. EXPO_PUBLIC_API_URL must start with https://.`;
}

export function authHeaders(): Record<string, string> {
  const token = links?.token();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

const client = create({ timeout: TIMEOUT, validateStatus: null });
client.interceptors.request.use(
  (config) => {
    config.baseURL = serverAddress();
    config.headers.set(authHeaders());
    return config;
  },
  null,
  // At once, so a call carries the token of the moment at which it was made.
  { synchronous: true },
);

/** What a proxy answers when the server behind it does not. */
const GATEWAY_STATUSES = [502, 503, 504];

function outOfReach(kind: 'offline' | 'timeout'): Failure {
  links?.onReachable(false);
  return new Failure(
    kind,
    kind === 'timeout'
      ? 'The server is taking too long to answer.'
      : 'No connection to the server. Check your network and try again.',
  );
}

/** An error of axios that has no `request` is about how it was called, and says nothing of the connection. */
function unanswered(error: unknown): Failure {
  if (isCancel(error)) return interrupted();
  if (!isAxiosError(error) || !error.request) return asFailure(error);
  return outOfReach(error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
}

function refusalIn({ status, data }: AxiosResponse<unknown>, responseType?: string): Failure {
  const text = responseType === 'arraybuffer' ? new TextDecoder().decode(data as ArrayBuffer) : undefined;
  const problem = problemSchema.safeParse(text?.startsWith('{') ? JSON.parse(text) : data).data;
  if (!problem && GATEWAY_STATUSES.includes(status)) return outOfReach('offline');
  return new Failure(
    status >= 500 || status === 429 ? 'server' : 'refused',
    problem?.message ?? 'The server is not available just now. Try again.',
    problem,
  );
}

/** Makes a call, and rejects with nothing but a Failure. */
export async function request<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const token = links?.token();
  const response = await client.request<Answer>(config).catch((error: unknown) => {
    throw unanswered(error);
  });
  // A reply to someone who has signed out since must reach nobody.
  if (links?.token() !== token) throw interrupted();

  if (response.headers['server-time']) setServerTime(Number(response.headers['server-time']));
  if (response.status < 400) return response.data;
  const failure = refusalIn(response, config.responseType);
  if (response.status !== 401) throw failure;
  links?.onDeadToken(failure.message);
  throw interrupted();
}

/** Only this ends Offline. If any answer did, one call that keeps failing would have the screen read again without pause. */
export async function probe(): Promise<void> {
  const failure = await request({ url: '/health' }).then(() => undefined, asFailure);
  if (!failure?.isUnanswered) links?.onReachable(true);
}

/** Runs a transfer, for which the timeout means that long without progress. */
export async function untilStalled<Result>(
  transfer: (signal: AbortSignal, onProgress: () => void) => Promise<Result>,
): Promise<Result> {
  const stalled = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const onProgress = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), TIMEOUT);
  };
  onProgress();
  try {
    return await transfer(stalled.signal, onProgress);
  } catch (error) {
    throw stalled.signal.aborted ? outOfReach('timeout') : error;
  } finally {
    clearTimeout(timer);
  }
}

export function download({ path, body }: RemoteFile, onBytes?: (received: number) => void): Promise<ArrayBuffer> {
  return untilStalled((signal, keepAlive) =>
    request({
      method: body ? 'POST' : 'GET',
      url: path,
      data: body,
      responseType: 'arraybuffer',
      timeout: 0,
      signal,
      onDownloadProgress({ loaded }) {
        keepAlive();
        onBytes?.(loaded);
      },
    }),
  );
}
