const TIME_PATTERN =
  /^(\d{1,2}?)(?: ?(?:[:.,h]|uhr)? ?(\d{2})(?::00)?)? ?(?:h|hrs?|uhr|heures?|([ap])\.? ?m\.?)?$/;

/**
 * Returns a typed time of day as "HH:mm", or undefined if it is none or is ambiguous ("7:5").
 * Accepts "7", "7:00", "07.00", "0700", "22h", "22h30", "22 Uhr" and "10 pm".
 */
export function parseTimeInput(text: string): string | undefined {
  const match = TIME_PATTERN.exec(text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase());
  if (!match) {
    return undefined;
  }
  const [, hourText, minuteText = '00', meridiem] = match;
  const typedHour = Number(hourText);
  const isHourValid = meridiem
    ? typedHour >= 1 && typedHour <= 12
    : typedHour < 24 || (typedHour === 24 && minuteText === '00');
  if (!isHourValid || Number(minuteText) > 59) {
    return undefined;
  }
  const hour = meridiem ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0) : typedHour % 24;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
