import type { Request } from 'express';
import type { Config } from '../config';

/** The public address, or else whichever one this request reached the server by. */
export const originFor = ({ publicUrl }: Config, request: Request) =>
  publicUrl ?? `${request.protocol}://${request.host}`;
