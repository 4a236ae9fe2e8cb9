import { Hono } from 'hono';

export function createPriceRoutes(): Hono {
  return new Hono();
}
