import { AppError } from '@shelfgrade/core/errors';
import * as logger from 'firebase-functions/logger';
import type { AmazonAccess } from '../adapters/amazon/amazonClient';
import type { UserContext } from '../dependencies';

/** Returns the grant for catalogue calls, or undefined when the user has none. */
export async function findCatalogAccess(context: UserContext): Promise<AmazonAccess | undefined> {
  const refreshToken = context.configuration.operatorRefreshToken;
  if (!refreshToken) {
    return undefined;
  }
  return {
    refreshToken,
    onInvalidGrant: () => {
      logger.error('Amazon rejected operatorRefreshToken');
      throw new AppError('amazonUnavailable');
    },
  };
}
