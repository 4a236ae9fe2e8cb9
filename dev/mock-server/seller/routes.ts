import { Hono } from 'hono';
import type { StandInState } from '../state';

export function createSellerRoutes(state: StandInState): Hono {
  void state;
  return new Hono();
}
