import { TZDateMini } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { MARKETPLACE_DETAILS, type Marketplace } from '../marketplaces';

/** Returns the marketplace's calendar date at `nowMs` as 'YYYY-MM-DD', which selects its rates. */
export function getFeeDate(marketplace: Marketplace, nowMs: number): string {
  return lightFormat(
    new TZDateMini(nowMs, MARKETPLACE_DETAILS[marketplace].timeZone),
    'yyyy-MM-dd',
  );
}
