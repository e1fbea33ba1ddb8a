import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/node';

import { FAKE_API_URL } from './fakes/services';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface RecordedRequest {
  /** Parsed when it is JSON. */
  body: unknown;
  query: Record<string, string>;
}

/** A route that a test has not mocked answers with an error, as its screen must survive that. */
export const apiServer = setupServer(
  http.all('*', () => HttpResponse.json({ code: 'not_mocked', message: 'the route is not mocked' }, { status: 500 })),
);

/** Answers `path` with `response`, or with its result. The returned mock records the requests. */
export function mockRoute(
  method: Method,
  path: string,
  response: JsonBodyType | ((request: RecordedRequest) => unknown),
  status = 200,
): jest.Mock<unknown, [RecordedRequest]> {
  const handler = jest.fn((request: RecordedRequest) =>
    typeof response === 'function' ? response(request) : response,
  );
  apiServer.use(
    http[method](`${FAKE_API_URL}${path}`, async ({ request }) => {
      const isJson = request.headers.get('content-type')?.includes('json');
      const body = isJson ? await request.json() : await request.text();
      const query = Object.fromEntries(new URL(request.url).searchParams);
      return HttpResponse.json((await handler({ body, query })) as JsonBodyType, { status });
    }),
  );
  return handler;
}

export function mockError(method: Method, path: string, status: number, code: string, fields: object = {}) {
  return mockRoute(method, path, { code, message: code, ...fields }, status);
}

export function mockUnreachableServer(): void {
  apiServer.use(http.all('*', () => HttpResponse.error()));
}
