import { setTimeout as delay } from 'node:timers/promises';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import { AI_OUTPUTS } from './aiOutputs';
import { completeChat } from './chat/completeChat';

const RESPONSE_DELAY_MS = 150;
/** The transcript of any real recording, such as one from a phone. */
const SAMPLE_TRANSCRIPT = 'What changed since yesterday?';

const completionRequestSchema = z.object({
  model: z.string(),
  messages: z.unknown(),
  response_format: z.object({ json_schema: z.object({ name: z.string() }) }).optional(),
});
const taskMessagesSchema = z.tuple([
  z.object({ role: z.literal('system') }),
  z.object({
    content: z.tuple(
      [z.object({ text: z.string() })],
      z.object({ image_url: z.object({ url: z.string() }) }),
    ),
  }),
]);
const transcriptionRequestSchema = z.object({
  model: z.string(),
  language: z.string(),
  file: z.instanceof(File),
});

async function completeTask(task: string, messages: unknown): Promise<object> {
  const createOutput = AI_OUTPUTS[task];
  if (!createOutput) {
    throw new HTTPException(400, { message: `the stand-in has no output for task ${task}` });
  }
  const [textPart, ...imageParts] = taskMessagesSchema.parse(messages)[1].content;
  const jpegImages = imageParts.map((part) =>
    Buffer.from(part.image_url.url.replace(/^data:[^,]*,/, ''), 'base64'),
  );
  const content = JSON.stringify(await createOutput(JSON.parse(textPart.text), jpegImages));
  return { finish_reason: 'stop', message: { role: 'assistant', content } };
}

/** An OpenAI-compatible endpoint: fixed outputs for tasks, scripted chat, and transcription. */
export function createAiRoutes(): Hono {
  return new Hono()
    .post('/ai/v1/chat/completions', async (context) => {
      const { model, messages, response_format } = completionRequestSchema.parse(
        await context.req.json(),
      );
      const choice = response_format
        ? await completeTask(response_format.json_schema.name, messages)
        : completeChat(messages);
      await delay(RESPONSE_DELAY_MS);
      return context.json({
        id: 'chatcmpl-stand-in',
        object: 'chat.completion',
        created: Math.floor(Date.now() / 1000),
        model,
        choices: [{ index: 0, ...choice }],
      });
    })
    .post('/ai/v1/audio/transcriptions', async (context) => {
      const { file } = transcriptionRequestSchema.parse(await context.req.parseBody());
      // The browser preview and the tests send their words in place of audio.
      const encodedText = /^transcript:(.*)$/.exec(await file.text())?.[1];
      await delay(RESPONSE_DELAY_MS);
      return context.json({
        text: encodedText === undefined ? SAMPLE_TRANSCRIPT : decodeURIComponent(encodedText),
      });
    });
}
