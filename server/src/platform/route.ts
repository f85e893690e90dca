import type { Role } from '@dancecard/domain/accounts';
import type { Request } from 'express';
import type { z } from 'zod';
import type { Actor, Services, UserWork } from './services';

export interface PublicCall {
  services: Services;
  request: Request;
  body<Value>(schema: z.ZodType<Value>): Value;
  query<Value>(schema: z.ZodType<Value>): Value;
  /** A path parameter that must be a UUID. */
  id(name?: string): string;
}

export interface Call extends PublicCall {
  actor: Actor;
  /** Runs the request's one transaction. With an Idempotency-Key its result is stored, and replayed on a repeat. */
  write<Result>(work: (work: UserWork) => Promise<Result>): Promise<Result>;
}

/** A reply that is already encoded. Any other value goes out as JSON, and none as a 204. */
export class Content {
  constructor(
    readonly type: string,
    readonly body: string | Uint8Array,
    readonly headers: Record<string, string> = {},
  ) {}
}

export function jsonText(json: string): Content {
  return new Content('application/json; charset=utf-8', json);
}

/** The name is reduced to plain letters, so users' text can be part of it. */
export function download(name: string, type: string, body: string | Uint8Array): Content {
  const plainName = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.]+/g, '-')
    .replace(/^[-.]+/, '');
  return new Content(type, body, { 'content-disposition': `attachment; filename="${plainName}"` });
}

type Signature = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface RouteOptions {
  status?: number;
  /** `bytes` leaves a Buffer in `request.body`; `stream` leaves the request unread. */
  body?: 'json' | 'bytes' | 'stream';
}

export interface Route extends RouteOptions {
  signature: Signature;
  access: 'public' | 'user' | Role;
  handle(call: Call): unknown;
}

export function route(
  signature: Signature,
  access: 'public',
  handle: (call: PublicCall) => unknown,
  options?: RouteOptions,
): Route;
export function route(
  signature: Signature,
  access: 'user' | Role,
  handle: (call: Call) => unknown,
  options?: RouteOptions,
): Route;
export function route(
  signature: Signature,
  access: Route['access'],
  handle: Route['handle'],
  options?: RouteOptions,
): Route {
  return { signature, access, handle, ...options };
}

export const CREATED: RouteOptions = { status: 201 };
