import { Hono } from 'hono';
import type { StandInState } from '../state';

export function createAlertControlRoutes(state: StandInState): Hono {
  void state;
  return new Hono();
}
