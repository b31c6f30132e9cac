import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { LiveEvent, LiveTopic, Problem } from '@/shared/api';

import { createFakeData } from './data';
import { createFakeSocket, type FakeSocket } from './fake-socket';
import {
  defineRoute,
  matchRoute,
  ProblemError,
  type FakeRequest,
  type RouteHandler,
  type RoutePattern,
} from './route';
import { routes as defaultRoutes } from './routes';

function parseBody(body: unknown): unknown {
  if (typeof body === 'string') return JSON.parse(body);
  if (!(body instanceof FormData)) return body;
  const fields: Record<string, unknown> = {};
  body.forEach((value, name) => {
    fields[name] = typeof value === 'string' ? value : body.getAll(name);
  });
  return fields;
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: String(config.method).toUpperCase(),
    path: String(config.url),
    query: config.params ?? {},
    headers: config.headers.toJSON(),
    body: parseBody(config.data),
    timeoutMs: config.timeout,
  };
}

export type HttpFake = ReturnType<typeof createHttpFake>;

/** An in-memory server for Jest. It holds data and applies no business rule: tests script those. */
export function createHttpFake() {
  const data = createFakeData();
  const routes = [...defaultRoutes];
  const requests: FakeRequest[] = [];
  const sockets: FakeSocket[] = [];

  function handleRequest(request: FakeRequest) {
    for (const { pattern, handler } of routes) {
      const params = matchRoute(pattern, request);
      if (params) return handler({ ...request, data, params });
    }
    throw new ProblemError(404, 'not_found', { detail: `No fake route for ${request.path}.` });
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);

    function createResponse(status: number, body: unknown, headers?: Record<string, string>) {
      return {
        config,
        status,
        statusText: '',
        headers: { 'x-server-time': new Date().toISOString(), ...headers },
        data: JSON.stringify(body),
      };
    }

    try {
      const body = await handleRequest(request);
      return createResponse(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      const response = createResponse(error.problem.status, error.problem, error.headers);
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
  };

  /** Replaces a route's handler until the returned function is called. */
  function override<Response, Body = unknown>(
    pattern: RoutePattern,
    handler: RouteHandler<Response, Body>,
  ): () => void {
    const route = defineRoute(pattern, handler);
    routes.unshift(route);
    return () => void routes.splice(routes.indexOf(route), 1);
  }

  function getRequests<Body = unknown>(pattern: RoutePattern): FakeRequest<Body>[] {
    return requests.filter((request) => matchRoute(pattern, request)) as FakeRequest<Body>[];
  }

  return {
    apiUrl: 'https://api.dozen.test',
    httpAdapter,
    data,
    requests,
    sockets,
    override,
    getRequests,

    createWebSocket(url: string): FakeSocket {
      const socket = createFakeSocket(url);
      sockets.push(socket);
      return socket;
    },

    /** Makes a route answer with a problem until the returned function is called. */
    refuse(pattern: RoutePattern, status: number, code: string, fields?: Partial<Problem>) {
      return override(pattern, () => {
        throw new ProblemError(status, code, fields);
      });
    },

    getRequestBodies<Body = unknown>(pattern: RoutePattern): Body[] {
      return getRequests<Body>(pattern).map(({ body }) => body);
    },

    /** Sends a live event to every open socket. */
    publish(topic: LiveTopic): void {
      const event: LiveEvent = { topic };
      for (const socket of sockets) {
        if (socket.isOpen) socket.onmessage?.({ data: JSON.stringify(event) });
      }
    },
  };
}
