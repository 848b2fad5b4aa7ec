import createClient from 'openapi-fetch';
import type { Client } from 'openapi-fetch';

import type { Services } from '../services/types';
import { useConnectivityStore } from '../stores/connectivity';
import { useSessionStore } from '../stores/session';

import { ApiError } from './errors';
import type { paths } from './schema';
import type { Problem } from './types';

export type ApiClient = Client<paths>;

const DEFAULT_TIMEOUT_MS = 10_000;
/** Each exceeds the operation's `x-timeout-seconds`, so that the server's own answer arrives. */
const LONG_TIMEOUTS: [urlPattern: RegExp, timeoutMs: number][] = [
  [/\/auth\/request$/, 25_000],
  [/\/editor\/(photos|imports|exports|event-batches)\b/, 310_000],
  [/\/offline-listings$/, 60_000],
];

function getTimeoutMs(url: string): number {
  return LONG_TIMEOUTS.find(([pattern]) => pattern.test(url))?.[1] ?? DEFAULT_TIMEOUT_MS;
}

/** Applies a response to the session, unless the session changed while it was in flight. */
function updateSession(response: Response, sentToken: string) {
  const { token, expireSession, setToken } = useSessionStore.getState();
  if (token !== sentToken) {
    return;
  }
  const renewedToken = response.headers.get('X-Session-Token');
  if (response.status === 401) {
    expireSession();
  } else if (renewedToken) {
    setToken(renewedToken);
  }
}

export function createApiClient({ apiBaseUrl, fetch }: Pick<Services, 'apiBaseUrl' | 'fetch'>) {
  async function sendRequest(request: Request): Promise<Response> {
    const { token } = useSessionStore.getState();
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    const timeoutSignal = AbortSignal.timeout(getTimeoutMs(request.url));
    const signal = AbortSignal.any([request.signal, timeoutSignal]);
    const response = await fetch(request, { signal }).catch((error: unknown) => {
      if (!request.signal.aborted) {
        useConnectivityStore.setState({ isServerReachable: false });
      }
      throw error;
    });
    useConnectivityStore.setState({ isServerReachable: true });
    if (token) {
      updateSession(response, token);
    }
    return response;
  }

  return createClient<paths>({ baseUrl: apiBaseUrl, fetch: sendRequest });
}

interface ApiResult<Data> {
  data?: Data;
  error?: Problem | string;
  response: Response;
}

/**
 * Awaits a client call and returns its body.
 *
 * @throws {ApiError} for a status outside 2xx, a network failure or a timeout.
 */
export async function readData<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await call.catch(() => {
    throw new ApiError(0);
  });
  if (!response.ok) {
    throw new ApiError(response.status, typeof error === 'object' ? error : undefined);
  }
  // openapi-fetch sets `data` for every 2xx status; `Data` is undefined for a 204.
  return data as Data;
}

/** Returns the call options that send `bytes` as an `application/octet-stream` body. */
export function createUploadOptions(bytes: Uint8Array<ArrayBuffer>) {
  return {
    // The generated type of a binary body is a string; the serializer supplies the content.
    body: '',
    bodySerializer: () => bytes,
    headers: { 'Content-Type': 'application/octet-stream' },
  };
}
