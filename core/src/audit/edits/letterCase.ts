import type { Language } from '../../marketplaces';
import { createWordSet, foldText, getFunctionWordClass, isStopWord } from '../../text';

const ACRONYMS = createWordSet(`
  aa aaa abs ac aha ai amd amoled anc api atx aux awg bha bpa cbd ce cpu deet dha din diy dpi dslr dvi eco ean edc epa eps esd eu eva fda gb gots gpu haccp
  hdmi hdpe hepa ic id iec inci ios ip ipa ips ipx iso iu lan ldpe led leds lte mimo midi nato nasa nba nvme obd oem oeko oled otg pa pe pfas pfoa pla poe ptfe
  pu pva qled qwerty qwertz azerty ram rca reach rfid rohs sata sim sos stem suv tex tpe tpu tsa tüv uhd uhf uk ukca upf ups usa usb usda uv uva uvb uvc vde vesa vga voc wifi wlan`);
/** The endings of German adjectives and verbs, which stay lower case inside a sentence. */
const GERMAN_LOWER_CASE_WORD =
  /(?:ig|lich|isch|bar|end|frei|los|sam|voll|iv|iert|fach|fest|dicht|echt|haft|reich|sicher|^(?:be|ge|ver|ent|er).{2,}(?:[^aeiouf]|[dt]e)t|^(?:sanft|mild|frisch|warm|breit|bequem|modern|elegant|flexibe?l|kompakt|stark|schnell|leicht|ideal|perfekt|optimal|rein|hoh|gut|lang|gro(?:ss|ß)|klein|weich|robust|stabil|extra|trocken|schützt|pflegt|wirkt|hilft|spendet|lindert|reinigt|stärkt|hält))(?:e[mnrs]?)?$/;

export function capitalize(text: string): string {
  return text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

/** Tells whether the upper-case `word` is normally written so: "USB", "XXL". */
export function isAcronym(word: string): boolean {
  const foldedWord = foldText(word);
  return ACRONYMS.has(foldedWord) || !/[aeiouy]/.test(foldedWord) || /^[ivx]+$/.test(foldedWord);
}

interface CaseOptions {
  language: Language | undefined;
  /** Titles capitalise every word except articles, conjunctions and prepositions. */
  isTitle: boolean;
  startsSentence: boolean;
}

/** Returns the upper-case `text` in ordinary letter case. Acronyms and model numbers are kept. */
export function toOrdinaryCase(
  text: string,
  { language, isTitle, startsSentence }: CaseOptions,
): string {
  return text.replace(/[\p{L}\p{M}\d]+/gu, (word, index: number) => {
    const lowerCaseWord = word.toLowerCase();
    const isElided = /['’]/.test(text.charAt(index - 1) + text.charAt(index + word.length));
    const isFunctionWord = getFunctionWordClass(word, language) !== undefined;
    const isLetterName =
      word.length === 1 &&
      !isElided &&
      (!isFunctionWord || /VITAMINE? $/.test(text.slice(Math.max(index - 9, 0), index)));
    if (
      /\d/.test(word) ||
      isLetterName ||
      (word.length > 1 && isAcronym(word) && !isStopWord(word, language))
    ) {
      return word;
    }
    const isGermanNoun =
      language === 'de' &&
      !isStopWord(word, language) &&
      !GERMAN_LOWER_CASE_WORD.test(lowerCaseWord);
    const isCapitalized =
      (index === 0 && startsSentence) ||
      (word.length > 1 && !isFunctionWord && (language === 'de' ? isGermanNoun : isTitle));
    return isCapitalized ? capitalize(lowerCaseWord) : lowerCaseWord;
  });
}
