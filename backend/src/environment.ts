import { z } from 'zod';

const requiredText = z.string().min(1);
const httpsUrl = z.url({ protocol: /^https$/ });

const secretsSchema = z.strictObject({
  amazonClientSecret: requiredText,
  tokenEncryptionKey: z.hex().length(64),
  aiApiKey: requiredText,
  operatorRefreshToken: requiredText.optional(),
  expoAccessToken: requiredText.optional(),
});

function parseSecretsJson(json: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(json);
  } catch {
    // The SyntaxError is dropped because its message quotes the secret.
    context.addIssue('must be a JSON object');
    return z.NEVER;
  }
}

const environmentSchema = z.object({
  AMAZON_APPLICATION_ID: requiredText,
  AMAZON_APPLICATION_IS_DRAFT: z.stringbool().default(false),
  AMAZON_CLIENT_ID: requiredText,
  AMAZON_CONSENT_CALLBACK_URL: httpsUrl,
  AI_BASE_URL: httpsUrl,
  AI_TEXT_MODEL: requiredText,
  AI_TRANSCRIPTION_MODEL: requiredText,
  SHELFGRADE_SECRETS: z.string().transform(parseSecretsJson).pipe(secretsSchema),
});

/** Throws an error that names every missing or invalid variable. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): z.infer<typeof environmentSchema> {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(`invalid function configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
