import { once } from 'node:events';
import { createServer } from 'node:http';
import * as logger from 'firebase-functions/logger';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { AI_OUTPUTS } from '../../../../dev/mock-server/ai/aiOutputs';
import { setUpTestBackend } from '../../../../dev/testing/setUpTestBackend';
import { createAiClient } from './aiClient';
import { parseChatReply } from './chat';

vi.mock('firebase-functions/logger');

const { standIn, dependencies } = await setUpTestBackend();
const AI_UNAVAILABLE = { failure: { code: 'aiUnavailable' } };

AI_OUTPUTS.echo = (data, jpegImages) => ({ ...data, images: jpegImages.map(String) });

const objectRequest = {
  task: 'echo',
  instructions: 'Echo the data.',
  data: { word: 'Flasche' },
  jpegImages: [Buffer.from('jpeg bytes')],
  outputSchema: z.object({ word: z.string(), images: z.array(z.string()) }),
};
const chatRequest = {
  instructions: 'Answer in German.',
  messages: [{ role: 'user', text: 'Meine Ziele' }],
  tools: [{ name: 'list_goals', description: 'Goals', inputSchema: z.strictObject({}) }],
  allowsToolCalls: true,
  signal: new AbortController().signal,
};
const recording = Buffer.from('transcript:%20Wo%20fange%20ich%20an%3F%20');

function createClient(baseUrl, timeoutMs = 100) {
  return createAiClient({
    baseUrl,
    apiKey: 'key',
    textModel: 'text',
    transcriptionModel: 'speech',
    timeoutMs,
  });
}

/** Returns the URL of a server that gives every request the same response. */
async function serveResponse(status, headers, body) {
  const server = createServer((_request, response) =>
    response.writeHead(status, headers).end(JSON.stringify(body)),
  );
  onTestFinished(() => void server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

it('sends data and images, and returns the structured output', async () => {
  expect(await dependencies.ai.generateObject(objectRequest)).toEqual({
    word: 'Flasche',
    images: ['jpeg bytes'],
  });
});

it('rejects an output that does not match outputSchema', async () => {
  await expect(
    dependencies.ai.generateObject({ ...objectRequest, data: { word: 7 } }),
  ).rejects.toMatchObject(AI_UNAVAILABLE);
});

it('returns a tool call, then an answer from its result', async () => {
  const { toolCalls } = await dependencies.ai.completeChat(chatRequest);
  const reply = await dependencies.ai.completeChat({
    ...chatRequest,
    messages: [
      ...chatRequest.messages,
      { role: 'assistant', text: '', toolCalls },
      {
        role: 'tool',
        toolCallId: toolCalls[0].id,
        result: { goals: [{ text: 'Wachsen', percent: 40 }] },
      },
    ],
  });

  expect(toolCalls).toMatchObject([{ name: 'list_goals', inputJson: '{}' }]);
  expect(reply).toEqual({ text: 'Ihre Ziele: Wachsen (40%).', toolCalls: [] });
});

it.each([[[]], [[{ message: { content: ' ' } }]]])('rejects the empty completion %j', (choices) => {
  expect(() => parseChatReply({ choices })).toThrow();
});

it("ends a stalled chat when the caller's signal aborts", async () => {
  standIn.faults.push({ service: 'ai', mode: 'stall' });

  await expect(
    dependencies.ai.completeChat({ ...chatRequest, signal: AbortSignal.timeout(50) }),
  ).rejects.toMatchObject(AI_UNAVAILABLE);
});

it('does not wait for a Retry-After that exceeds timeoutMs', async () => {
  const client = createClient(await serveResponse(429, { 'retry-after': '3600' }));

  await expect(client.completeChat(chatRequest)).rejects.toMatchObject(AI_UNAVAILABLE);
});

it.each([
  [
    400,
    { error: { message: 'Invalid input: Flasche', code: 'invalid_value', param: 'messages' } },
    'status 400, code invalid_value, param messages',
  ],
  [
    200,
    { choices: [{ message: { content: 'Frau Weber, Ihre Flasche' } }] },
    'the output is not JSON',
  ],
])(
  "logs none of the users' text in a response with status %i",
  async (status, body, expectedCause) => {
    const client = createClient(
      await serveResponse(status, { 'content-type': 'application/json' }, body),
      30_000,
    );

    await expect(client.generateObject(objectRequest)).rejects.toMatchObject(AI_UNAVAILABLE);

    expect(logger.error).toHaveBeenLastCalledWith(`AI task echo failed: ${expectedCause}`);
  },
);

it('returns the trimmed transcript of a recording', async () => {
  expect(await dependencies.ai.transcribeAudio(recording, 'de')).toBe('Wo fange ich an?');
});

it("refuses an empty baseUrl, which would select OpenAI's own service", () => {
  expect(() => createAiClient({ baseUrl: '' })).toThrow('Invalid URL');
});

describe.each([
  ['generateObject', (client) => client.generateObject(objectRequest)],
  ['completeChat', (client) => client.completeChat(chatRequest)],
  ['transcribeAudio', (client) => client.transcribeAudio(recording, 'de')],
])('%s', (_methodName, callMethod) => {
  it('retries after status 429', async () => {
    standIn.faults.push({ service: 'ai', mode: 'throttle', requestCount: 1 });

    await callMethod(dependencies.ai);

    expect(standIn.requests).toHaveLength(2);
  });

  it.each(['error', 'malformed'])('throws aiUnavailable for the fault "%s"', async (mode) => {
    standIn.faults.push({ service: 'ai', mode });

    await expect(callMethod(dependencies.ai)).rejects.toMatchObject(AI_UNAVAILABLE);
  });

  it('throws aiUnavailable when the endpoint stalls past timeoutMs', async () => {
    standIn.faults.push({ service: 'ai', mode: 'stall' });
    const client = createClient(`${standIn.url}/ai/v1`);

    await expect(callMethod(client)).rejects.toMatchObject(AI_UNAVAILABLE);
  });
});
