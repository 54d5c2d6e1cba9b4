import type { RequestHandler } from 'express';
import { pino } from 'pino';
import supertest from 'supertest';
import { createHttpApp } from '../src/http/httpApp.js';

/** A supertest client for `routers`, behind the production middleware and error handler. */
export function createTestClient(...routers: RequestHandler[]) {
  return supertest(createHttpApp(pino({ level: 'error' }), routers));
}
