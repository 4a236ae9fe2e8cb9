import { html } from 'hono/html';
import type { StandInState } from '../state';

export async function renderControlPage(state: StandInState): Promise<string> {
  return html`<!doctype html><title>Shelfgrade stand-ins</title>
    <pre>${JSON.stringify(state.faults)}</pre>`;
}
