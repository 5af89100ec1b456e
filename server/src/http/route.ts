import type { Permission } from '@pilotlight/domain';
import type { Request, Response } from 'express';
import type * as z from 'zod';
import type { Member } from '../db/transaction';
import type { Services } from '../services';

export interface Caller extends Member {
  sessionId: string;
  accessVersion: number;
}

export interface Call<Who, Body, Query, Params> {
  caller: Who;
  body: Body;
  query: Query;
  params: Params;
  services: Services;
  request: Request;
  response: Response;
}

interface Terms<Who, Body, Query, Params> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** A `page` takes HTML forms, and its errors are pages too. The default is JSON both ways. */
  kind?: 'page';
  /** Takes the body as bytes, up to this many. They arrive in `request.body`. */
  bytes?: number;
  /** Lets a public route take as much JSON as a signed-in one. */
  largeBody?: true;
  body?: z.ZodType<Body>;
  query?: z.ZodType<Query>;
  params?: z.ZodType<Params>;
  /** What it returns is sent as JSON, unless it has answered by itself. Throw a `Refusal` to say no. */
  handle(call: Call<Who, Body, Query, Params>): Promise<unknown>;
}

export interface Route extends Terms<Caller | null, unknown, unknown, unknown> {
  access: Permission | 'signedIn' | 'public';
}

/** With `signedIn`, row policies or the rules decide what the caller gets. */
export function route<Body, Query, Params>(
  terms: Terms<Caller, Body, Query, Params> & {
    access: Permission | 'signedIn';
  },
): Route {
  return terms;
}

export function publicRoute<Body, Query, Params>(
  terms: Terms<null, Body, Query, Params>,
): Route {
  return { ...terms, access: 'public' };
}
