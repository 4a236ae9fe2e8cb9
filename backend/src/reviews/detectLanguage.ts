/** Returns the ISO 639-1 code of the language of `text`, or undefined when `text` does not show it. */
export async function detectLanguage(text: string): Promise<string | undefined> {
  const { eld } = await import('eld/small');
  const detection = eld.detect(text);
  return detection.isReliable() ? detection.language : undefined;
}
