/** EAN-8, UPC-A and EAN-13. */
const BARCODE_PATTERN = /^(\d{8}|\d{12,13})$/;

/** Removes the spaces, hyphens and invisible characters that printed and copied numbers carry. */
export function normalizeBarcode(code: string): string {
  return code.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}

/** True when `code` is an EAN-8, UPC-A or EAN-13 number with a valid mod-10 check digit. */
export function isValidBarcode(code: string): boolean {
  const digits = normalizeBarcode(code);
  if (!BARCODE_PATTERN.test(digits)) {
    return false;
  }
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}
