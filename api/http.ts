import { create, isAxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import type { Problem } from './types';

/** Android's HTTP stack has no timeout of its own. */
const DEFAULT_TIMEOUT_MS = 12_000;

export type ApiFailure =
  /** No usable answer: no network, a timeout, a server fault, or a captive portal's page. */
  { kind: 'unreachable' } | { kind: 'refused'; status: number; code: string; detail: string };

export type ApiResult<Data> =
  { isOk: true; data: Data; etag: string | null } | { isOk: false; failure: ApiFailure };

export type SendRequest = <Data>(request: AxiosRequestConfig) => Promise<ApiResult<Data>>;

export const UNREACHABLE = { isOk: false, failure: { kind: 'unreachable' } } as const;

export function isRefusedWith(result: ApiResult<unknown>, status: number): boolean {
  return !result.isOk && result.failure.kind === 'refused' && result.failure.status === status;
}

function toFailure(error: unknown): ApiFailure {
  const response = isAxiosError<Partial<Problem>>(error) ? error.response : undefined;
  // Only a problem document is the server's own decision; a proxy's 4xx page is not.
  if (!response?.data?.code) return UNREACHABLE.failure;
  const { code, detail = '' } = response.data;
  if (response.status >= 500 && code !== 'routing_unavailable') return UNREACHABLE.failure;
  return { kind: 'refused', status: response.status, code, detail };
}

/** Returns a function that sends one request and never rejects. */
export function createHttpSender(serverUrl: string, adapter?: AxiosAdapter): SendRequest {
  const client = create({
    baseURL: serverUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: { Accept: 'application/json' },
    ...(adapter && { adapter }),
  });

  return async function sendRequest<Data>(request: AxiosRequestConfig): Promise<ApiResult<Data>> {
    try {
      const { data, headers } = await client.request<Data>(request);
      if (String(headers['content-type']).startsWith('text/html')) return UNREACHABLE;
      return { isOk: true, data, etag: typeof headers.etag === 'string' ? headers.etag : null };
    } catch (error) {
      return { isOk: false, failure: toFailure(error) };
    }
  };
}
