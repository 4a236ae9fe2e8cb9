import { foldText } from '@shelfgrade/core/text';

/** Materials and properties that a photo cannot prove, each in folded English, German and French. */
const FACT_PATTERNS = [
  /\bsteel\b|stahl|\bacier\b|\binox/,
  /alumini?um/,
  /leather|(?<!f)leder|\bcuir\b/,
  /cotton|baumwoll|\bcoton\b/,
  /\bwool|(?<!baum)wolle\b|\blaine\b/,
  /\bsilk\b|\bseide\b|\bsoie\b/,
  /bambo[ou]|bambus/,
  /sili[ck]on/,
  /[ck]erami[ckq]|porcelain|porzellan/,
  /\bbpa\b/,
  /water ?-?(?:proof|resistant)|leak|wasser(?:dicht|fest|abweisend)|auslaufsicher|etanche|impermeable|anti-?fuite/,
  /dishwasher|spulmaschine|lave-vaisselle/,
  /machine[ -]wash|maschinenwasch|waschmaschine|en machine/,
  /insulat|isolier|isotherm|thermo/,
  /rechargeable|aufladbar|\bakku/,
  /hand-?made|handgemacht|handgefertigt|handarbeit|faite? (?:a la )?main/,
];

/** Returns the words of `text` that state a fact which `sourceText` gives in none of the languages. */
export function findUnsupportedFacts(text: string, sourceText: string): string[] {
  const [foldedText, foldedSource] = [foldText(text), foldText(sourceText)];
  return FACT_PATTERNS.filter((pattern) => !pattern.test(foldedSource)).flatMap(
    (pattern) => pattern.exec(foldedText)?.[0] ?? [],
  );
}
