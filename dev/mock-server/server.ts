import { once } from 'node:events';
import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { Dependencies } from '@shelfgrade/backend/src/dependencies';
import { Hono } from 'hono';
import { z } from 'zod';
import { createAiRoutes } from './ai/routes';
import { createCatalogRoutes } from './amazon/catalogRoutes';
import { createDefinitionRoutes } from './amazon/definitionRoutes';
import { createFeedbackRoutes } from './amazon/feedbackRoutes';
import { createTokenRoutes, requireAccessToken } from './amazon/grants';
import { createPriceRoutes } from './amazon/priceRoutes';
import { createStorefrontRoutes } from './amazon/storefrontRoutes';
import { createAlertControlRoutes } from './control/alertRoutes';
import { createControlRoutes } from './control/routes';
import { injectFaults } from './faults';
import { createPushRoutes } from './push/routes';
import { createSellerRoutes } from './seller/routes';
import { createStandInState, type StandInState } from './state';

const MAX_LOGGED_REQUEST_COUNT = 20_000;

interface StandInOptions {
  bindHost: string;
  /** 0 takes any free port. */
  port: number;
  publicHost: string;
  getDependencies: () => Dependencies;
}

export interface StandInServer {
  state: StandInState;
  stop: () => void;
}

function createApp(state: StandInState): Hono {
  const app = new Hono();
  app.use((context, next) => {
    if (!context.req.path.startsWith('/control')) {
      state.requests.push({ method: context.req.method, url: context.req.url });
      state.requests.splice(0, state.requests.length - MAX_LOGGED_REQUEST_COUNT);
    }
    return next();
  });
  app.use(injectFaults(state.faults));
  app.use('/amazon/api/*', requireAccessToken(state.grants));
  app.route('/', createTokenRoutes(state.grants));
  app.route('/', createCatalogRoutes(state));
  app.route('/', createStorefrontRoutes());
  app.route('/', createDefinitionRoutes());
  app.route('/', createFeedbackRoutes());
  app.route('/', createPriceRoutes());
  app.route('/', createSellerRoutes(state));
  app.route('/', createAiRoutes());
  app.route('/', createPushRoutes(state));
  app.route('/', createControlRoutes(state));
  app.route('/', createAlertControlRoutes(state));
  return app;
}

/** Starts the stand-in for Amazon (/amazon), the AI endpoint (/ai) and Expo push (/push). */
export async function startStandInServer(options: StandInOptions): Promise<StandInServer> {
  const state = createStandInState(options.getDependencies);
  const server = createServer(
    getRequestListener(createApp(state).fetch, { overrideGlobalObjects: false }),
  );
  await once(server.listen(options.port, options.bindHost), 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  state.url = `http://${options.publicHost}:${port}`;
  return { state, stop: () => server.close().closeAllConnections() };
}
