import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { buildSearchTerms, type SearchTermResult } from '@shelfgrade/core/search-terms';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { z } from 'zod';
import { useFormDraft, type FormDraft } from '../calculators/useFormDraft';

const DEBOUNCE_DELAY_MS = 200;

const keywordValuesSchema = z.object({
  text: z.string(),
  title: z.string(),
  brand: z.string(),
  shouldRemoveProhibited: z.boolean(),
});
type KeywordValues = z.infer<typeof keywordValuesSchema>;

const DEFAULT_VALUES: KeywordValues = {
  text: '',
  title: '',
  brand: '',
  shouldRemoveProhibited: false,
};

interface KeywordForm extends FormDraft<KeywordValues> {
  /** Undefined while `text` is blank or a field exceeds MAX_TEXT_LENGTH. */
  result?: SearchTermResult;
}

export function useKeywordForm(marketplace: Marketplace): KeywordForm {
  const draft = useFormDraft('keywords', keywordValuesSchema, DEFAULT_VALUES);
  const [values] = useDebounce(draft.values, DEBOUNCE_DELAY_MS);
  const result = useMemo(() => {
    const isTooLong = [values.text, values.title, values.brand].some(
      ({ length }) => length > MAX_TEXT_LENGTH,
    );
    return isTooLong || values.text.trim() === ''
      ? undefined
      : buildSearchTerms({ ...values, marketplace });
  }, [values, marketplace]);
  return { ...draft, result };
}
