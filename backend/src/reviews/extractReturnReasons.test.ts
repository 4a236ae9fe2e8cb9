import { expect, it } from 'vitest';
import { extractReturnReasons } from './extractReturnReasons';

it.each([
  [
    'a tab-separated report',
    'product-name\tquantity\tdetailed-disposition\treason\tcustomer-comments\nLeak-Proof Bottle\t2\tDAMAGED\tUNWANTED_ITEM\tNice, but small',
  ],
  [
    'a CSV report under a title',
    'Returns in May\nOrder quantity,Return quantity,Return Reason,Comment\n9,2,UNWANTED_ITEM,"Nice, but small"',
  ],
  ['a German report', 'Menge;Grund;Kundenkommentare\r\n2;UNWANTED_ITEM;Nice, but small\r\n'],
  [
    'FBA rows without a header',
    '2026-12-01\t1\tS\tA\tF\tBottle\t2\tLTN4\tDAMAGED\tUNWANTED_ITEM\tReimbursed\tLPN1\tNice, but small',
  ],
])('keeps the quantity, comment and reason of %s', (_, text) => {
  expect(extractReturnReasons(text)).toBe('2x Nice, but small – UNWANTED_ITEM');
});

it('leaves plain lines unchanged', () => {
  expect(extractReturnReasons('2x Nice, but small\n"Leaks')).toBe('2x Nice, but small\n"Leaks');
});
