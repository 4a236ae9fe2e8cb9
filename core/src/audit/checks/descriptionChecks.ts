import { countCharacters } from '../../text';
import { MAX_DESCRIPTION_LENGTH } from '../limits';
import { findExcessLength, type FieldScope, type RuleCheck } from './ruleCheck';

const FIELDS = ['description'] as const;
const MIN_DESCRIPTION_LENGTH = 200;
/** Shorter texts recur by chance. */
const MIN_COPIED_TEXT_LENGTH = 20;
const MAX_COPIED_RATIO = 0.7;

function isCopied({ listing: { title, bullets = [], description = '' } }: FieldScope): boolean {
  const copiedTexts = [...new Set([title, ...bullets])].filter(
    (text) => text.length >= MIN_COPIED_TEXT_LENGTH && description.includes(text),
  );
  return copiedTexts.join('').length > MAX_COPIED_RATIO * description.length;
}

export const DESCRIPTION_CHECKS: RuleCheck[] = [
  {
    ruleId: 'descriptionMissing',
    fields: FIELDS,
    findViolation: ({ listing }) => !listing.description?.trim() && { penalty: 1 },
  },
  {
    ruleId: 'descriptionTooShort',
    fields: FIELDS,
    findViolation: ({ listing: { description = '' } }) => {
      const count = countCharacters(description.trim());
      return (
        count > 0 &&
        count < MIN_DESCRIPTION_LENGTH && { parameters: { count, limit: MIN_DESCRIPTION_LENGTH } }
      );
    },
  },
  {
    ruleId: 'descriptionTooLong',
    fields: FIELDS,
    findViolation: ({ listing }) =>
      findExcessLength(listing.description ?? '', MAX_DESCRIPTION_LENGTH),
  },
  { ruleId: 'descriptionRepeats', fields: FIELDS, findViolation: (scope) => isCopied(scope) && {} },
];
