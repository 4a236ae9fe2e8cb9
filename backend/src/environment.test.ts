import { expect, it } from 'vitest';
import { parseEnvironment } from './environment';

const VARIABLES = {
  AMAZON_APPLICATION_ID: 'application',
  AMAZON_CLIENT_ID: 'client',
  AMAZON_CONSENT_CALLBACK_URL: 'https://functions.example/handleAmazonConsent',
  AI_BASE_URL: 'https://ai.example/v1',
  AI_TEXT_MODEL: 'text',
  AI_TRANSCRIPTION_MODEL: 'speech',
  SHELFGRADE_SECRETS: JSON.stringify({
    amazonClientSecret: 'secret',
    tokenEncryptionKey: 'ab'.repeat(32),
    aiApiKey: 'key',
  }),
};

it('has no operator token by default', () => {
  expect(parseEnvironment(VARIABLES).SHELFGRADE_SECRETS.operatorRefreshToken).toBeUndefined();
});

it('names an empty AI_BASE_URL', () => {
  expect(() => parseEnvironment({ ...VARIABLES, AI_BASE_URL: '' })).toThrow('AI_BASE_URL');
});

it('does not quote malformed secrets', () => {
  expect(() => parseEnvironment({ ...VARIABLES, SHELFGRADE_SECRETS: 'top-secret' })).toThrow(
    /^(?!.*top-secret).*must be a JSON object/s,
  );
});
