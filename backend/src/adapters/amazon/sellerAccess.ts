import { AppError } from '@shelfgrade/core/errors';
import type { AmazonAccess, AmazonClient, AmazonRequest } from './amazonClient';

/** A seller's own grant. */
export interface SellerAccess extends AmazonAccess {
  sellerId: string;
}

/** Calls an operation that always has a body, so that status 404 is never read as "no data". */
export async function requestRequiredBody<Body>(
  amazon: AmazonClient,
  access: AmazonAccess,
  request: AmazonRequest<Body>,
): Promise<Body> {
  const body = await amazon.callOperation(access, request);
  if (body === undefined) {
    throw new AppError('amazonUnavailable');
  }
  return body;
}
