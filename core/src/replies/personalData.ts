import { MAX_TEXT_LENGTH } from '../limits';
import type { TextRange } from '../text';
import { fillBlanks } from './blanks';
import { findEmailAddresses, findPhoneNumbers, ORDER_ID_PATTERN } from './contactDetails';
import type { ReplyRequest } from './schemas';

function getOrderIdBlank(orderIndex: number): string {
  return orderIndex === 0 ? '[ORDER_ID]' : `[ORDER_ID_${orderIndex + 1}]`;
}

function replaceRanges(text: string, ranges: TextRange[], replacement: string): string {
  return [0, ...ranges.map((range) => range.endIndex)]
    .map((startIndex, index) => text.slice(startIndex, ranges[index]?.startIndex))
    .join(replacement);
}

/** Replaces order IDs, e-mail addresses and phone numbers with blanks. It is idempotent. */
export function maskPersonalData(
  text: string,
  knownOrderIds: string[] = [],
): { maskedText: string; orderIds: string[] } {
  const orderIds = new Set(knownOrderIds);
  const partlyMaskedText = replaceRanges(text, findEmailAddresses(text), '[EMAIL]').replace(
    ORDER_ID_PATTERN,
    (_, ...groups: string[]) => {
      const orderId = groups.slice(0, 3).join('-');
      return getOrderIdBlank([...orderIds.add(orderId)].indexOf(orderId));
    },
  );
  return {
    maskedText: replaceRanges(partlyMaskedText, findPhoneNumbers(partlyMaskedText), '[PHONE]'),
    orderIds: [...orderIds],
  };
}

export function maskReplyRequest(request: ReplyRequest): {
  maskedRequest: ReplyRequest;
  orderIds: string[];
} {
  const message = maskPersonalData(request.message);
  const note = maskPersonalData(request.note ?? '', message.orderIds);
  return {
    maskedRequest: {
      ...request,
      // A blank can be longer than what it replaces.
      message: message.maskedText.slice(0, MAX_TEXT_LENGTH),
      note: note.maskedText || undefined,
    },
    orderIds: note.orderIds,
  };
}

/** Puts the `orderIds` that `maskPersonalData` returned back into `text`. */
export function restoreOrderIds(text: string, orderIds: string[]): string {
  return fillBlanks(
    text,
    Object.fromEntries(orderIds.map((orderId, index) => [getOrderIdBlank(index), orderId])),
  );
}

/** Returns the blank of the first order ID of `maskedText`, if it has one. */
export function findOrderIdBlank(maskedText: string): string | undefined {
  const blank = getOrderIdBlank(0);
  return maskedText.includes(blank) ? blank : undefined;
}
