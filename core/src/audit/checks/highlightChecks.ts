import { countCharacters, findSpans, getContentStems } from '../../text';
import { removeSpans, replaceSpans } from '../edits/replaceSpans';
import { MAX_HIGHLIGHTS_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import {
  createSpanCheck,
  findExcessLength,
  type FieldEdit,
  type FieldScope,
  type RuleCheck,
} from './ruleCheck';

const FIELDS = ['highlights'] as const;
const PHRASE = /[^,\s](?:[^,]|(?<=\d),(?=\d))*/g;
const OTHER_SEPARATOR = /[|;•·]|(?<= )[-–—](?= \D)|(?<=\p{L}{5})\.(?= |$)/gu;

function dropLastPhrases({ listing: { highlights = '' } }: FieldScope): FieldEdit | undefined {
  let keptText = '';
  const omittedPhrases: string[] = [];
  for (const { text } of findSpans(highlights, PHRASE)) {
    const extendedText = keptText ? `${keptText}, ${text.trim()}` : text.trim();
    if (countCharacters(extendedText) <= MAX_HIGHLIGHTS_LENGTH) {
      keptText = extendedText;
    } else {
      omittedPhrases.push(text.trim());
    }
  }
  return keptText ? { changes: { highlights: keptText }, omittedPhrases } : undefined;
}

export const HIGHLIGHT_CHECKS: RuleCheck[] = [
  {
    ruleId: 'highlightsEmpty',
    fields: FIELDS,
    findViolation: ({ listing }) =>
      !listing.highlights?.trim() &&
      !findExcessLength(listing.title, MAX_TITLE_LENGTH) && {
        parameters: { limit: MAX_HIGHLIGHTS_LENGTH },
      },
  },
  {
    ruleId: 'highlightsNeedShortTitle',
    fields: FIELDS,
    findViolation: ({ listing }) =>
      Boolean(listing.highlights?.trim()) && findExcessLength(listing.title, MAX_TITLE_LENGTH),
  },
  createSpanCheck({
    ruleId: 'highlightsSeparators',
    fields: FIELDS,
    findQuotes: ({ text }) => findSpans(text, OTHER_SEPARATOR),
    fixText: ({ text }, quotes) => replaceSpans(text, quotes, () => ', '),
  }),
  createSpanCheck({
    ruleId: 'highlightsRepeatTitle',
    fields: FIELDS,
    findQuotes: ({ text }, { listing, language }) => {
      const titleStems = new Set(getContentStems(listing.title, language));
      return findSpans(text, PHRASE).filter((phrase) => {
        const stems = getContentStems(phrase.text, language);
        return stems.length > 0 && stems.every((stem) => titleStems.has(stem));
      });
    },
    fixText: ({ text }, quotes) => removeSpans(text, quotes),
  }),
  {
    ruleId: 'highlightsTooLong',
    fields: FIELDS,
    findViolation: ({ listing }) =>
      findExcessLength(listing.highlights ?? '', MAX_HIGHLIGHTS_LENGTH),
    fix: dropLastPhrases,
  },
];
