import { z } from 'zod';
import type { ErrorBody } from './errors';

/** A REST route. The server validates with it, and the client and OpenAPI take their types from it. */
export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `:name`. */
  path: `/v1/${string}`;
  summary: string;
  /** A public route needs no session token. */
  isPublic?: true;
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
  payload: z.ZodType;
  response: z.ZodType;
}

export type ClientEventPayload<Event extends ClientEventDefinition> = z.infer<Event['payload']>;
export type ClientEventResponse<Event extends ClientEventDefinition> = z.infer<Event['response']>;
export type Acknowledgement<Data> = { data: Data } | { error: ErrorBody };

export function defineClientEvent<const Event extends ClientEventDefinition>(event: Event): Event {
  return event;
}

export const emptyResponseSchema = z.object({});
