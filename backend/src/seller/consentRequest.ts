import type { Language } from '@shelfgrade/core/marketplaces';
import type { ConsentRenewal } from '@shelfgrade/core/seller';
import type { Dependencies } from '../dependencies';
import { handleConsentCallback } from './consent';
import { addQuery, getDefaultReturnUrl, isAmazonCallbackUri } from './consentUrls';
import { renderRenewalPage } from './renewalPage';

type ConsentResponse = { redirectUrl: string } | { status: number; html: string };

/** Answers a browser that Amazon sent to the redirect URI or to the login URI, which are one URL. */
export async function handleConsentRequest(
  dependencies: Dependencies,
  query: URLSearchParams,
  language: Language,
): Promise<ConsentResponse> {
  const { configuration } = dependencies;
  const amazonCallbackUri = query.get('amazon_callback_uri');
  if (amazonCallbackUri === null) {
    const sellerId = query.get('selling_partner_id');
    const code = query.get('spapi_oauth_code');
    const authorization = sellerId && code ? { sellerId, code } : undefined;
    return {
      redirectUrl: await handleConsentCallback(dependencies, {
        state: query.get('state') ?? '',
        authorization,
      }),
    };
  }
  const amazonState = query.get('amazon_state');
  if (!amazonState || !isAmazonCallbackUri(configuration, amazonCallbackUri)) {
    return { status: 400, html: 'amazon_callback_uri or amazon_state is invalid' };
  }
  const renewal: ConsentRenewal = { amazonCallbackUri, amazonState };
  return {
    status: 200,
    html: renderRenewalPage(addQuery(getDefaultReturnUrl(configuration), renewal), language),
  };
}
