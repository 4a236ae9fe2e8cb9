import { tzOffset } from '@date-fns/tz/tzOffset';
import type { Settings } from '../account';
import { MINUTE_MS } from '../time';

type QuietHours = Pick<Settings, 'quietHoursEnabled' | 'quietStart' | 'quietEnd' | 'timeZone'>;

/** Returns the wall-clock time as "HH:mm", which sorts as text. */
function getLocalTime(timeMs: number, timeZone: string): string {
  const offsetMs = tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
  return new Date(timeMs + offsetMs).toISOString().slice(11, 16);
}

/** The period includes `quietStart` and excludes `quietEnd`. It is empty when they are equal. */
function isWithinQuietHours(
  timeMs: number,
  { quietStart, quietEnd, timeZone }: QuietHours,
): boolean {
  const localTime = getLocalTime(timeMs, timeZone);
  return quietStart <= quietEnd
    ? localTime >= quietStart && localTime < quietEnd
    : localTime >= quietStart || localTime < quietEnd;
}

/** Returns the earliest time at or after `nowMs` that is outside `quietHours`. */
export function getSendTimeMs(nowMs: number, quietHours: QuietHours): number {
  let sendTimeMs = nowMs;
  // Advancing by minutes stays correct when a daylight-saving change skips or repeats quietEnd.
  while (quietHours.quietHoursEnabled && isWithinQuietHours(sendTimeMs, quietHours)) {
    sendTimeMs = (Math.floor(sendTimeMs / MINUTE_MS) + 1) * MINUTE_MS;
  }
  return sendTimeMs;
}
