import { randomUUID } from 'node:crypto';
import { Hono, type MiddlewareHandler } from 'hono';
import { OPERATOR_REFRESH_TOKEN } from '../../seed/testLogins';
import { respondWithError } from '../faults';

export interface GrantState {
  /** Deleting an entry revokes its grant. */
  sellerIdsByRefreshToken: Map<string, string>;
  /** Deleting an entry expires its access token. */
  refreshTokensByAccessToken: Map<string, string>;
  sellerIdsByAuthorizationCode: Map<string, string>;
  /** Makes every API request answer 403 although no grant has ended. */
  isClientSecretExpired: boolean;
}

/** The Hono environment of routes under /amazon/api, where the caller is known. */
export interface AuthorizedEnvironment {
  Variables: { sellerId: string };
}

export function createGrantState(): GrantState {
  return {
    sellerIdsByRefreshToken: new Map([[OPERATOR_REFRESH_TOKEN, 'A0OPERATOR']]),
    refreshTokensByAccessToken: new Map(),
    sellerIdsByAuthorizationCode: new Map(),
    isClientSecretExpired: false,
  };
}

export function issueAuthorizationCode(grants: GrantState, sellerId: string): string {
  const code = randomUUID();
  grants.sellerIdsByAuthorizationCode.set(code, sellerId);
  return code;
}

/** Makes the seller's access tokens answer 403 and their refresh tokens `invalid_grant`. */
export function revokeGrants({ sellerIdsByRefreshToken }: GrantState, sellerId: string): void {
  for (const [refreshToken, grantSellerId] of sellerIdsByRefreshToken) {
    if (grantSellerId === sellerId) {
      sellerIdsByRefreshToken.delete(refreshToken);
    }
  }
}

function redeemAuthorizationCode(grants: GrantState, code: string): string | undefined {
  const sellerId = grants.sellerIdsByAuthorizationCode.get(code);
  if (!sellerId) {
    return undefined;
  }
  grants.sellerIdsByAuthorizationCode.delete(code);
  const refreshToken = `Atzr|${randomUUID()}`;
  grants.sellerIdsByRefreshToken.set(refreshToken, sellerId);
  return refreshToken;
}

/** Login with Amazon's token endpoint. */
export function createTokenRoutes(grants: GrantState): Hono {
  return new Hono().post('/amazon/auth/o2/token', async (context) => {
    const form = await context.req.parseBody();
    const refreshToken =
      form.grant_type === 'authorization_code'
        ? redeemAuthorizationCode(grants, String(form.code))
        : String(form.refresh_token);
    if (!refreshToken || !grants.sellerIdsByRefreshToken.has(refreshToken)) {
      return context.json(
        {
          error: 'invalid_grant',
          error_description: 'The request has an invalid grant parameter.',
        },
        400,
      );
    }
    const accessToken = `Atza|${randomUUID()}`;
    grants.refreshTokensByAccessToken.set(accessToken, refreshToken);
    return context.json({
      access_token: accessToken,
      refresh_token: refreshToken,
      token_type: 'bearer',
      expires_in: 3600,
    });
  });
}

export function requireAccessToken(grants: GrantState): MiddlewareHandler<AuthorizedEnvironment> {
  return async (context, next) => {
    const refreshToken = grants.refreshTokensByAccessToken.get(
      context.req.header('x-amz-access-token') ?? '',
    );
    const sellerId = grants.sellerIdsByRefreshToken.get(refreshToken ?? '');
    if (!sellerId || grants.isClientSecretExpired) {
      return respondWithError(
        context,
        403,
        'Unauthorized',
        'Access to requested resource is denied.',
        sellerId
          ? 'The LWA secret token you provided has expired.'
          : 'The access token you provided is revoked, malformed or invalid.',
      );
    }
    context.set('sellerId', sellerId);
    return next();
  };
}
