import { isLoopback, problemSchema, SECOND } from '@tender/models';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { serverAddress } from '@/services/device/serverAddress';
import { Failure } from '@/utils/failure';

import { setServerTime } from './serverClock';

const TIMEOUT = 15 * SECOND;

interface HttpLinks {
  token: () => string | undefined;
  onDeadToken: () => void;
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

const tooSlow = (): Failure => new Failure('timeout', 'The server is taking too long to answer.');
const dropped = (): Failure => new Failure('dropped', 'This was interrupted.');

function unanswered(error: unknown): Failure {
  const code = isAxiosError(error) ? error.code : undefined;
  if (code === 'ERR_CANCELED') return dropped();
  if (code === 'ECONNABORTED' || code === 'ETIMEDOUT') return tooSlow();
  links?.onReachable(false);
  return new Failure('offline', 'No connection to the server. Check your network and try again.');
}

async function refusalIn({ status, data }: AxiosResponse<unknown>, responseType?: string): Promise<Failure> {
  const text = responseType === 'blob' ? await (data as Blob).text() : undefined;
  const problem = problemSchema.safeParse(text?.startsWith('{') ? JSON.parse(text) : data).data;
  return new Failure(
    status >= 500 ? 'server' : 'refused',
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
  if (links?.token() !== token) throw dropped();

  links?.onReachable(true);
  if (response.headers['server-time']) setServerTime(Number(response.headers['server-time']));
  if (response.status === 401) links?.onDeadToken();
  if (response.status >= 400) throw await refusalIn(response, config.responseType);
  return response.data;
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
    throw stalled.signal.aborted ? tooSlow() : error;
  } finally {
    clearTimeout(timer);
  }
}

export function download(url: string): Promise<Blob> {
  return untilStalled((signal, onDownloadProgress) =>
    request({ url, responseType: 'blob', timeout: 0, signal, onDownloadProgress }),
  );
}
