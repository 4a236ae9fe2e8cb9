import { Hono } from 'hono';

export function createDefinitionRoutes(): Hono {
  return new Hono();
}
