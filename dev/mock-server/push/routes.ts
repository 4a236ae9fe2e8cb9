import { Hono } from 'hono';
import type { StandInState } from '../state';

export type PushState = object;

export function createPushState(): PushState {
  return {};
}

export function createPushRoutes(state: StandInState): Hono {
  void state;
  return new Hono();
}
