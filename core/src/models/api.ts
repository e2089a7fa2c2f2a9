import { z } from 'zod';
import type { ErrorBody, ErrorDetails } from './errors';

/** The request header with the app's version. A socket sends it as `auth.appVersion`. */
export const APP_VERSION_HEADER = 'x-app-version';
/** The response header with the server's time, in milliseconds since the Unix epoch. */
export const SERVER_TIME_HEADER = 'x-server-time';

/**
 * The server limits how much of each kind of work runs at once, per user and per node.
 *
 * - `read`, `write`: a few short statements.
 * - `sync`: what every client fetches after it connects.
 * - `bulk`: a write whose cost grows with its body or with the account.
 * - `export`: a page or a stream of the user's whole data.
 * - `upload`: a body of several megabytes.
 */
export type Workload = 'read' | 'write' | 'sync' | 'bulk' | 'export' | 'upload';

/** A REST route. The server validates with it, and the client and OpenAPI take their types from it. */
export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `:name`. */
  path: `/v1/${string}`;
  summary: string;
  /** A public route needs no session token. */
  isPublic?: true;
  /** By default `read` for GET and `write` otherwise. Public routes are limited per IP address. */
  workload?: Workload;
  /** A socket that is connected with the request's token stands in for the session lookup. */
  acceptsSocketSession?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

/** The `params`, `query` and `body` that a route declares. */
export type RouteInput<Route extends RouteDefinition> = {
  [Part in Extract<keyof Route, 'params' | 'query' | 'body'>]: z.infer<Route[Part]>;
};
export type RouteResponse<Route extends RouteDefinition> = z.infer<Route['response']>;

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}

/** A Socket.IO event that the client sends and the server acknowledges. */
export interface ClientEventDefinition {
  name: string;
  /** By default `write`. */
  workload?: Workload;
  payload: z.ZodType;
  response: z.ZodType;
}

export type ClientEventPayload<Event extends ClientEventDefinition> = z.infer<Event['payload']>;
export type ClientEventResponse<Event extends ClientEventDefinition> = z.infer<Event['response']>;
export type Acknowledgement<Data> = { data: Data } | { error: ErrorBody & ErrorDetails };

export function defineClientEvent<const Event extends ClientEventDefinition>(event: Event): Event {
  return event;
}

/** The payload types of a table of event schemas. */
export type EventPayloads<Schemas extends Record<string, z.ZodType>> = {
  [Name in keyof Schemas]: z.infer<Schemas[Name]>;
};

/** Carries the bootstrap's `databaseEpoch`. A request with another one gets `database_restored`. */
export const DATABASE_EPOCH_HEADER = 'x-database-epoch';

export const emptyResponseSchema = z.object({});
