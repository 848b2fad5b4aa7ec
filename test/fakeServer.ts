import type { paths } from '../src/api/schema';
import type { ErrorCode, Problem } from '../src/api/types';

export const API_BASE_URL = 'https://api.test';

type Operation = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;

export interface RecordedRequest {
  operation: Operation;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  /** Parsed JSON, or the bytes of an upload. */
  body: unknown;
}

/** A JSON body, a `Response`, or null for a 204. */
type Reply = object | null;
type Handler = (request: RecordedRequest) => Reply | Promise<Reply>;
export type Routes = Partial<Record<Operation, Handler | Reply>>;

/** What the app requests by itself, whichever screen is under test. */
const DEFAULT_ROUTES: Routes = {
  'GET /healthz': { status: 'ok' },
  'GET /news/active': { items: [] },
  'GET /pins': { pins: [] },
  'GET /saved': { items: [] },
};

export function createProblem(status: number, code: ErrorCode, fields?: Partial<Problem>) {
  const problem: Problem = { title: code, detail: code, status, code, ...fields };
  return new Response(JSON.stringify(problem), { status });
}

/** A handler for a request that stays in flight until it is aborted. */
export function neverRespond(): Promise<never> {
  return new Promise(() => undefined);
}

function matchOperation(operation: string, request: Request) {
  const pattern = new RegExp(`^${operation.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  return pattern.exec(decodeURIComponent(`${request.method} ${new URL(request.url).pathname}`));
}

async function readBody(request: Request): Promise<unknown> {
  if (request.headers.get('Content-Type') === 'application/json') {
    return request.json();
  }
  return request.body ? new Uint8Array(await request.arrayBuffer()) : undefined;
}

function toResponse(reply: Reply | undefined): Response {
  if (reply instanceof Response) {
    return reply.clone();
  }
  return reply ? new Response(JSON.stringify(reply)) : new Response(null, { status: 204 });
}

function rejectOnAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** Builds a `fetch` that answers by operation. An operation without a route answers 404. */
export function createFakeServer(initialRoutes?: Routes) {
  const routes = { ...DEFAULT_ROUTES, ...initialRoutes };
  const requests: RecordedRequest[] = [];

  async function handleRequest(request: Request): Promise<Response> {
    const operation = (Object.keys(routes) as Operation[]).find((candidate) =>
      matchOperation(candidate, request),
    );
    if (!operation) {
      return createProblem(404, 'not_found', { detail: `no route for ${request.url}` });
    }
    const recordedRequest = {
      operation,
      params: { ...matchOperation(operation, request)?.groups },
      query: Object.fromEntries(new URL(request.url).searchParams),
      headers: request.headers,
      body: await readBody(request),
    };
    requests.push(recordedRequest);
    const route = routes[operation];
    return toResponse(typeof route === 'function' ? await route(recordedRequest) : route);
  }

  return {
    fetch: (request: Request, init?: RequestInit) =>
      Promise.race([handleRequest(request), rejectOnAbort(init?.signal)]),
    setRoutes: (changes: Routes) => void Object.assign(routes, changes),
    getRequests: (operation: Operation) =>
      requests.filter((request) => request.operation === operation),
  };
}
