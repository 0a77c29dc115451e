import createClient from 'openapi-fetch';

import type { components, paths } from '@/api/schema.generated';
import type { Problem } from '@/api/types';

export type Schemas = components['schemas'];
export type DispatcherEvent = Schemas['DispatcherEvent'];

export interface Credentials {
  employeeId: string;
  password: string;
  agencyCode?: string;
}

interface ApiResult<Data> {
  data?: Data;
  error?: Partial<Problem>;
  response: Response;
}

/** Returns the body of a successful response, and throws the problem's detail otherwise. */
export async function requireData<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    const { pathname } = new URL(response.url);
    throw new Error(`${pathname} returned ${response.status}: ${error?.detail ?? 'no detail'}`);
  }
  return data as Data;
}

/** The options of a request whose path has an `{id}`. */
export function toIdParams(id: string) {
  return { params: { path: { id } } };
}

export function createAnonymousClient(serverUrl: string) {
  return createClient<paths>({ baseUrl: serverUrl });
}

export function logIn(serverUrl: string, { employeeId, password, agencyCode }: Credentials) {
  const body = { employeeId, password, agencyCode };
  return requireData(createAnonymousClient(serverUrl).POST('/auth/login', { body }));
}

export type TypedClient = ReturnType<typeof createTypedClient>;

/** A typed client for every route. It signs in on first use and again when its token expires. */
export function createTypedClient(serverUrl: string, credentials: Credentials) {
  let accessToken: Promise<string> | null = null;

  function getAccessToken(): Promise<string> {
    accessToken ??= logIn(serverUrl, credentials).then(
      (session) => session.accessToken,
      (error: unknown) => {
        accessToken = null;
        throw error;
      },
    );
    return accessToken;
  }

  function discardAccessToken(): void {
    accessToken = null;
  }

  async function sendWithToken(request: Request): Promise<Response> {
    request.headers.set('Authorization', `Bearer ${await getAccessToken()}`);
    return fetch(request);
  }

  const client = createClient<paths>({
    baseUrl: serverUrl,
    async fetch(request) {
      const response = await sendWithToken(request.clone());
      if (response.status !== 401) return response;
      discardAccessToken();
      return sendWithToken(request);
    },
  });

  async function getSocketUrl(): Promise<string> {
    return `${serverUrl.replace(/^http/, 'ws')}/ws?token=${await getAccessToken()}`;
  }

  return { ...client, getSocketUrl, discardAccessToken };
}
