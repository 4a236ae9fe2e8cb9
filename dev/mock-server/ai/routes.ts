import { setTimeout as delay } from 'node:timers/promises';
import { Hono } from 'hono';
import { z } from 'zod';
import { AI_OUTPUTS } from './aiOutputs';

const RESPONSE_DELAY_MS = 150;

const objectRequestSchema = z.object({
  model: z.string(),
  response_format: z.object({ json_schema: z.object({ name: z.string() }) }),
  messages: z.tuple([
    z.object({ role: z.literal('system') }),
    z.object({
      content: z.tuple(
        [z.object({ text: z.string() })],
        z.object({ image_url: z.object({ url: z.string() }) }),
      ),
    }),
  ]),
});

/** An OpenAI-compatible endpoint that answers each task with its fixed output. */
export function createAiRoutes(): Hono {
  return new Hono().post('/ai/v1/chat/completions', async (context) => {
    const request = objectRequestSchema.parse(await context.req.json());
    const task = request.response_format.json_schema.name;
    const createOutput = AI_OUTPUTS[task];
    if (!createOutput) {
      return context.json(
        { error: { message: `the stand-in has no output for task ${task}` } },
        400,
      );
    }
    const [textPart, ...imageParts] = request.messages[1].content;
    const jpegImages = imageParts.map((part) =>
      Buffer.from(part.image_url.url.replace(/^data:[^,]*,/, ''), 'base64'),
    );
    const content = JSON.stringify(await createOutput(JSON.parse(textPart.text), jpegImages));
    await delay(RESPONSE_DELAY_MS);
    return context.json({
      id: 'chatcmpl-stand-in',
      object: 'chat.completion',
      created: Math.floor(Date.now() / 1000),
      model: request.model,
      choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
    });
  });
}
