import type { UserContext } from '@shelfgrade/backend/src/dependencies';
import { startConsent } from '@shelfgrade/backend/src/seller/consent';
import { handleConsentRequest } from '@shelfgrade/backend/src/seller/consentRequest';
import { getDefaultReturnUrl } from '@shelfgrade/backend/src/seller/consentUrls';
import { activateLink } from '@shelfgrade/backend/src/seller/link';
import { runOfferCheckTask, runSyncTask, SELLER_TASKS } from '@shelfgrade/backend/src/seller/tasks';
import { z } from 'zod';
import type { SellerOptions } from '../mock-server/seller/state';
import type { DevUser } from './devUser';
import { getStandInSellerId, setSellerOptions } from './sellerControls';

/** Submits the stand-in's consent page and returns the query that it sends to the redirect URI. */
export async function submitConsentPage(
  consentUrl: string,
  sellerId: string,
  decision: 'confirm' | 'refuse' = 'confirm',
): Promise<URLSearchParams> {
  const response = await fetch(consentUrl, {
    method: 'POST',
    body: new URLSearchParams({ sellerId, decision }),
    redirect: 'manual',
  });
  return new URL(z.url().parse(response.headers.get('location'))).searchParams;
}

/** Returns the query of the deep link with which the backend answers Amazon's redirect. */
export async function followConsentRedirect(
  { context }: DevUser,
  query: URLSearchParams,
): Promise<Record<string, string>> {
  const { redirectUrl } = z
    .object({ redirectUrl: z.string() })
    .parse(await handleConsentRequest(context, query, 'en'));
  return Object.fromEntries(new URL(redirectUrl).searchParams);
}

function omitSellerTasks(context: UserContext): UserContext {
  return {
    ...context,
    taskQueue: {
      enqueueTask: (functionName, payload) =>
        functionName in SELLER_TASKS
          ? Promise.resolve()
          : context.taskQueue.enqueueTask(functionName, payload),
    },
  };
}

/** Runs the hourly sync without the slow task that follows it, so new scores stay provisional. */
export function runSellerSync({ context, uid }: DevUser): Promise<void> {
  return runSyncTask(omitSellerTasks(context), { uid });
}

/** Runs the task that completes provisional scores. */
export function runOfferChecks({ context, uid }: DevUser): Promise<void> {
  return runOfferCheckTask(context, { uid });
}

/** Links `user` to their stand-in seller through the consent flow, and runs the first sync. */
export async function seedSeller(
  user: DevUser,
  options: SellerOptions = {},
): Promise<{ sellerId: string }> {
  const { context } = user;
  const sellerId = getStandInSellerId(user.uid);
  await setSellerOptions(user, options);
  const consentUrl = await startConsent(context, {
    marketplace: 'DE',
    returnUrl: getDefaultReturnUrl(context.configuration),
  });
  const result = await followConsentRedirect(user, await submitConsentPage(consentUrl, sellerId));
  if (!result.activationCode) {
    throw new Error(`consent of seller ${sellerId} ended with failure ${result.failure}`);
  }
  await activateLink(omitSellerTasks(context), result.activationCode);
  await runSellerSync(user);
  return { sellerId };
}
