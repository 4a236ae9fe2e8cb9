import type { Claim } from '../../claims';
import type { Listing } from '../../listing';
import type { Language } from '../../marketplaces';
import type { Severity } from '../../rules';
import type { CompetitorTerm } from '../../search-terms';
import { countCharacters } from '../../text';
import type { RuleId } from '../rules';
import type { AuditContext, AuditField, Finding, Quote, TextField } from '../schemas';

/** One bullet, or the whole of another text field. */
export interface FieldText {
  text: string;
  foldedText: string;
  claims: Claim[];
}

/** What a check sees of one known field. */
export interface FieldScope {
  listing: Listing;
  context: AuditContext;
  missingTerms: CompetitorTerm[];
  field: AuditField;
  /** Empty for a field that is not text. */
  texts: FieldText[];
  /** The language of the wording rules; undefined where none applies. */
  language: Language | undefined;
  isInWrongLanguage: boolean;
}

export interface Violation {
  parameters?: Finding['parameters'];
  quotes?: Quote[];
  /** Replaces the rule's severity. */
  severity?: Severity;
  /** The share of the category's score that is lost, 0 to 1. By default the severity sets it. */
  penalty?: number;
  /** How many times the penalty applies; 1 by default. */
  penaltyCount?: number;
}

export interface FieldEdit {
  changes: Partial<Pick<Listing, TextField>>;
  omittedPhrases?: string[];
}

export interface RuleCheck {
  ruleId: RuleId;
  fields: readonly AuditField[];
  findViolation: (scope: FieldScope) => Violation | false;
  fix?: (scope: FieldScope) => FieldEdit | undefined;
}

export const VISIBLE_FIELDS = ['title', 'highlights', 'bullets', 'description'] as const;

export interface SpanCheck {
  ruleId: RuleId;
  fields: readonly TextField[];
  findQuotes: (fieldText: FieldText, scope: FieldScope) => Quote[];
  fixText?: (fieldText: FieldText, quotes: Quote[], scope: FieldScope) => string;
  parameters?: Finding['parameters'];
}

/** Returns the check of a rule that spans of text break. All spans of a field make one violation. */
export function createSpanCheck({
  ruleId,
  fields,
  findQuotes,
  fixText,
  parameters,
}: SpanCheck): RuleCheck {
  return {
    ruleId,
    fields,
    findViolation: (scope) => {
      const quotes = scope.texts.flatMap((fieldText, bulletIndex) =>
        findQuotes(fieldText, scope).map((quote) =>
          scope.field === 'bullets' ? { ...quote, bulletIndex } : quote,
        ),
      );
      return quotes.length > 0 && { quotes, parameters: { ...parameters, count: quotes.length } };
    },
    fix:
      fixText &&
      ((scope) => {
        const texts = scope.texts.flatMap((fieldText) => {
          const quotes = findQuotes(fieldText, scope);
          // A bullet that the fix empties is removed.
          return quotes.length === 0 ? fieldText.text : fixText(fieldText, quotes, scope) || [];
        });
        return { changes: { [scope.field]: scope.field === 'bullets' ? texts : texts.join('') } };
      }),
  };
}

export function quoteWholeText(text: string): Quote[] {
  return [{ text, startIndex: 0, endIndex: text.length }];
}

/** Returns the violation of a text longer than `limit` characters; `count` is the excess. */
export function findExcessLength(text: string, limit: number, penalty?: number): Violation | false {
  const count = countCharacters(text.trim()) - limit;
  return count > 0 && { parameters: { count, limit }, penalty };
}
