import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { Hono, type HonoRequest } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';
import type { StandInState } from '../state';

const API_PATH = '/push/--/api/v2/push';
const MAX_RECIPIENT_COUNT = 100;
const DEFAULT_PROJECT = '@shelfgrade/shelfgrade';

const messageSchema = z.object({
  to: z.string(),
  title: z.string(),
  body: z.string(),
  data: z.unknown(),
  channelId: z.string().optional(),
});

export type ReceivedPush = z.infer<typeof messageSchema> & {
  ticketId: string;
  receivedAtMs: number;
};

type PushError = 'DeviceNotRegistered' | 'MessageRateExceeded';

export interface PushState {
  /** The accepted messages, oldest first. */
  messages: ReceivedPush[];
  ticketErrorsByToken: Map<string, PushError>;
  receiptErrorsByToken: Map<string, PushError>;
  /** Tokens that belong to another Expo project than the app's. */
  projectsByToken: Map<string, string>;
}

export function createPushState(): PushState {
  return {
    messages: [],
    ticketErrorsByToken: new Map(),
    receiptErrorsByToken: new Map(),
    projectsByToken: new Map(),
  };
}

/** Expo's SDK compresses a body of more than 1 KB. */
async function readJson(request: HonoRequest): Promise<unknown> {
  const bytes = Buffer.from(await request.arrayBuffer());
  return JSON.parse(
    (request.header('content-encoding') === 'gzip' ? gunzipSync(bytes) : bytes).toString(),
  );
}

function createErrorResult(error: PushError): object {
  return { status: 'error', message: error, details: { error } };
}

export function createPushRoutes({ push }: StandInState): Hono {
  return (
    new Hono()
      .post(`${API_PATH}/send`, async (context) => {
        const messages = z.array(messageSchema).parse(await readJson(context.req));
        if (messages.length > MAX_RECIPIENT_COUNT) {
          return context.json(
            {
              errors: [
                {
                  code: 'PUSH_TOO_MANY_NOTIFICATIONS',
                  message: 'Send at most 100 notifications per request.',
                },
              ],
            },
            400,
          );
        }
        const tokensByProject: Record<string, string[]> = {};
        for (const { to } of messages) {
          (tokensByProject[push.projectsByToken.get(to) ?? DEFAULT_PROJECT] ??= []).push(to);
        }
        if (Object.keys(tokensByProject).length > 1) {
          return context.json(
            {
              errors: [
                {
                  code: 'PUSH_TOO_MANY_EXPERIENCE_IDS',
                  message: 'All messages of a request must be for the same project.',
                  details: tokensByProject,
                },
              ],
            },
            400,
          );
        }
        const tickets = messages.map((message) => {
          const error = push.ticketErrorsByToken.get(message.to);
          if (error) {
            return createErrorResult(error);
          }
          const ticketId = randomUUID();
          push.messages.push({ ...message, ticketId, receivedAtMs: Date.now() });
          return { status: 'ok', id: ticketId };
        });
        return context.json({ data: tickets });
      })
      .post(`${API_PATH}/getReceipts`, async (context) => {
        const { ids } = z
          .object({ ids: z.array(z.string()).max(1_000) })
          .parse(await readJson(context.req));
        const receipts = push.messages
          .filter(({ ticketId }) => ids.includes(ticketId))
          .map(({ ticketId, to }) => {
            const error = push.receiptErrorsByToken.get(to);
            return [ticketId, error ? createErrorResult(error) : { status: 'ok' }];
          });
        return context.json({ data: Object.fromEntries(receipts) });
      })
      // The browser preview polls this route in place of a push connection.
      .get('/control/pushes', cors(), (context) =>
        context.json(push.messages.filter(({ to }) => to === context.req.query('token'))),
      )
  );
}
