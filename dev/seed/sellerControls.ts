import type { Condition } from '../mock-server/seller/conditions';
import type { SellerOptions } from '../mock-server/seller/state';
import type { DevUser } from './devUser';

/** Each seeded user has a seller of their own, so that one test's conditions reach no other. */
export function getStandInSellerId(uid: string): string {
  return `A${uid.slice(0, 13).toUpperCase()}`;
}

async function postControl(
  { standInUrl, uid }: DevUser,
  name: string,
  body: object = {},
): Promise<void> {
  const url = `${standInUrl}/control/sellers/${getStandInSellerId(uid)}/${name}`;
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(body) });
  if (!response.ok) {
    throw new Error(`${url} returned status ${response.status} for body ${JSON.stringify(body)}`);
  }
}

export function setSellerOptions(user: DevUser, options: SellerOptions): Promise<void> {
  return postControl(user, 'options', options);
}

export function setSellerCondition(user: DevUser, condition: Condition): Promise<void> {
  return postControl(user, 'conditions', condition);
}

/** The backend notices at its next request to Amazon. */
export function revokeSellerGrant(user: DevUser): Promise<void> {
  return postControl(user, 'revocation');
}

/** The backend notices at its next request to Amazon. */
export function expireSellerGrant(user: DevUser): Promise<void> {
  return postControl(user, 'expiry');
}
