import { AppError } from '@shelfgrade/core/errors';
import { MINUTE_MS } from '@shelfgrade/core/time';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { sendRequest, type RetryOptions } from './sendRequest';

const tokenSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});
const tokenErrorSchema = z.object({ error: z.string() });

export interface TokenClientOptions extends RetryOptions {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
}

export interface TokenClient {
  /** Returns the refresh token for the code of a consent callback. */
  exchangeAuthorizationCode: (code: string, redirectUri: string) => Promise<string>;
  getAccessToken: (refreshToken: string, options: { forceRefresh: boolean }) => Promise<string>;
}

/** Login with Amazon. Throws `sellerLinkExpired` for `invalid_grant` and for nothing else. */
export function createTokenClient(options: TokenClientOptions): TokenClient {
  async function requestToken(grant: Record<string, string>): Promise<z.infer<typeof tokenSchema>> {
    const form = new URLSearchParams({
      ...grant,
      client_id: options.clientId,
      client_secret: options.clientSecret,
    });
    const response = await sendRequest(
      new URL(options.tokenUrl),
      { method: 'POST', body: form },
      options,
    );
    const body = parseSecretJson(response.body);
    if (response.status === 200) {
      return tokenSchema.parse(body);
    }
    const { error } = tokenErrorSchema.parse(body);
    if (error === 'invalid_grant') {
      throw new AppError('sellerLinkExpired');
    }
    throw new Error(`token request returned status ${response.status} with error ${error}`);
  }

  const accessTokens = new LRUCache<string, string>({
    max: 2_000,
    ttl: MINUTE_MS,
    fetchMethod: async (refreshToken, _staleToken, entry) => {
      const token = await requestToken({
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      });
      entry.options.ttl = Math.max(token.expires_in * 1000 - MINUTE_MS, 1);
      return token.access_token;
    },
  });

  return {
    exchangeAuthorizationCode: async (code, redirectUri) => {
      const token = await requestToken({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      return token.refresh_token;
    },
    getAccessToken: (refreshToken, { forceRefresh }) =>
      accessTokens.forceFetch(refreshToken, { forceRefresh }),
  };
}

/** JSON.parse quotes its input in a SyntaxError, which would put part of a token in the log. */
function parseSecretJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Error('token response is not JSON');
  }
}
