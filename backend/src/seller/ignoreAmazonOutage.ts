import { hasErrorCode } from '@shelfgrade/core/errors';

/** Resolves to undefined when `request` fails with `amazonUnavailable`, which the adapter has logged. */
export async function ignoreAmazonOutage<Result>(
  request: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'amazonUnavailable')) {
      return undefined;
    }
    throw error;
  }
}
