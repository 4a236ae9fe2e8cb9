import { once } from 'node:events';
import type { Expo, ExpoPushMessage } from 'expo-server-sdk';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { splitIntoBatches } from '../amazon/splitIntoBatches';

const MAX_MESSAGES_PER_REQUEST = 100;

/** One recipient per message, because Expo limits a request by recipients and returns a ticket for each. */
export type PushMessage = ExpoPushMessage & { to: string };

/** `failed` is worth a retry; `deadToken` means that the app was uninstalled. */
export type PushResult = { status: 'ok'; ticketId?: string } | { status: 'deadToken' | 'failed' };

export interface PushClient {
  /** Returns the result of each message, by index. It never rejects. */
  sendMessages: (messages: PushMessage[]) => Promise<PushResult[]>;
  /** Returns the available receipts by ticket ID. Rejects when a request fails. */
  getReceipts: (ticketIds: string[]) => Promise<Map<string, PushResult>>;
}

interface PushClientOptions {
  accessToken?: string;
  /** The limit of one request, including the SDK's back-off after status 429. */
  timeoutMs?: number;
  retryDelayMs?: number;
}

/** Tickets and receipts have the same shape, except that only a ticket has an ID. */
const resultSchema = z
  .object({
    status: z.enum(['ok', 'error']),
    id: z.string().optional(),
    details: z.object({ error: z.string().optional() }).optional(),
  })
  .transform(({ status, id, details }): PushResult => {
    if (status === 'ok') {
      return { status, ticketId: id };
    }
    if (details?.error === 'DeviceNotRegistered') {
      return { status: 'deadToken' };
    }
    logger.warn(`Expo reported push error ${details?.error}`);
    return { status: 'failed' };
  });

/** Expo refuses a request with tokens of several projects, and lists the tokens by project. */
const mixedProjectsErrorSchema = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

export function createPushClient({
  accessToken,
  timeoutMs = 20_000,
  retryDelayMs,
}: PushClientOptions): PushClient {
  async function createExpo(): Promise<Expo> {
    const sdk = await import('expo-server-sdk');
    return new sdk.Expo({ accessToken, retryMinTimeout: retryDelayMs });
  }

  /** The SDK takes neither a timeout nor an abort signal. */
  function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
    const timeout = once(AbortSignal.timeout(timeoutMs), 'abort').then(() => {
      throw new Error(`Expo did not respond within timeoutMs ${timeoutMs}`);
    });
    return Promise.race([request, timeout]);
  }

  async function sendChunk(expo: Expo, chunk: PushMessage[]): Promise<[PushMessage, PushResult][]> {
    try {
      const tickets = await applyTimeout(expo.sendPushNotificationsAsync(chunk));
      return chunk.map((message, index) => [message, resultSchema.parse(tickets[index])]);
    } catch (error) {
      logger.warn(`Expo refused ${chunk.length} messages: ${String(error)}`);
      const projectChunks = Object.values(
        mixedProjectsErrorSchema.safeParse(error).data?.details ?? {},
      )
        .map((tokens) => chunk.filter(({ to }) => tokens.includes(to)))
        .filter(({ length }) => length > 0 && length < chunk.length);
      return (
        await Promise.all(projectChunks.map((projectChunk) => sendChunk(expo, projectChunk)))
      ).flat();
    }
  }

  return {
    sendMessages: async (messages) => {
      const expo = await createExpo();
      const chunkResults = await Promise.all(
        splitIntoBatches(messages, MAX_MESSAGES_PER_REQUEST).map((chunk) => sendChunk(expo, chunk)),
      );
      const results = new Map(chunkResults.flat());
      return messages.map((message) => results.get(message) ?? { status: 'failed' });
    },
    getReceipts: async (ticketIds) => {
      const expo = await createExpo();
      const responses = await Promise.all(
        expo
          .chunkPushNotificationReceiptIds(ticketIds)
          .map((chunk) => applyTimeout(expo.getPushNotificationReceiptsAsync(chunk))),
      );
      return new Map(
        responses.flatMap((response) =>
          Object.entries(z.record(z.string(), resultSchema).parse(response)),
        ),
      );
    },
  };
}
