import type { Page, Problem } from '@/shared/api';

import type { FakeData } from './data';

const DEFAULT_PAGE_SIZE = 20;

/** A method and a path as the contract spells it, such as `GET /apps/{id}`. */
export type RoutePattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface FakeRequest<Body = unknown> {
  method: string;
  path: string;
  query: Record<string, string | number | boolean | undefined>;
  headers: Record<string, unknown>;
  /** Parsed JSON, or a multipart form's fields. A file field is an array of parts. */
  body: Body;
  timeoutMs: number | undefined;
}

export type RouteHandler<Response = unknown, Body = unknown> = (
  request: FakeRequest<Body> & { data: FakeData; params: Record<string, string> },
) => Response | Promise<Response>;

export interface Route {
  pattern: RoutePattern;
  handler: RouteHandler;
}

/** `Response` and `Body` are the contract's types. A handler that returns nothing answers 204. */
export function defineRoute<Response, Body = unknown>(
  pattern: RoutePattern,
  handler: RouteHandler<Response, Body>,
): Route {
  return { pattern, handler: handler as RouteHandler };
}

/** Returns the path parameters, or undefined when `request` does not match `pattern`. */
export function matchRoute(pattern: RoutePattern, request: FakeRequest) {
  const expression = new RegExp(`^${pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = expression.exec(`${request.method} ${request.path}`);
  return match ? { ...match.groups } : undefined;
}

/** A handler throws this to answer with a problem. */
export class ProblemError extends Error {
  readonly problem: Problem;
  readonly headers: Record<string, string>;

  constructor(status: number, code: string, fields?: Partial<Problem>, headers = {}) {
    super(`${status} ${code}`);
    this.problem = { status, code, title: code, ...fields };
    this.headers = headers;
  }
}

/** Answers 404 when `item` is undefined. */
export function requireItem<Item>(item: Item | undefined): Item {
  if (!item) throw new ProblemError(404, 'not_found');
  return item;
}

export function findById<Item extends { id: string }>(items: Item[], id: string | undefined): Item {
  return requireItem(items.find((item) => item.id === id));
}

export function paginate<Item>(items: Item[], query: FakeRequest['query']): Page<Item> {
  const start = Number(query.cursor ?? 0);
  const end = start + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}
