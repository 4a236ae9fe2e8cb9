import { Hono } from 'hono';

export function createFeedbackRoutes(): Hono {
  return new Hono();
}
