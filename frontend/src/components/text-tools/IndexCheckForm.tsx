import { MAX_TERM_LENGTH, termTargetSchema } from '@shelfgrade/core/alerts';
import {
  indexCheckContract,
  MAX_INDEX_TERM_COUNT,
  parseTermList,
} from '@shelfgrade/core/text-tools';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDraft } from '../../hooks/common/useDraft';
import { useCreateJob } from '../../hooks/jobs/useCreateJob';
import { useProductField } from '../../hooks/product/useProductField';
import { createParameterSchema, useRouteParameters } from '../../hooks/tools/useRouteParameters';
import { AppText, TextField } from '../common';
import { ProductField } from '../product/ProductField';
import { TextToolForm } from './TextToolForm';

const draftSchema = z.string();
const parametersSchema = z.object({
  term: createParameterSchema(termTargetSchema.shape.term),
});

function findTermsError(terms: string[], t: TFunction): string | undefined {
  if (terms.length === 0) {
    return t('textTools.indexCheck.termsRequired');
  }
  if (terms.length > MAX_INDEX_TERM_COUNT) {
    return t('textTools.indexCheck.tooManyTerms', { limit: MAX_INDEX_TERM_COUNT });
  }
  return terms.some((term) => term.length > MAX_TERM_LENGTH)
    ? t('textTools.indexCheck.termTooLong', { limit: MAX_TERM_LENGTH })
    : undefined;
}

export function IndexCheckForm(): ReactNode {
  const { t } = useTranslation();
  const productField = useProductField();
  const [text = '', setText] = useDraft('indexCheckTerms', draftSchema);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const creation = useCreateJob(indexCheckContract);
  const terms = parseTermList(text);
  const termsError = findTermsError(terms, t);

  useRouteParameters(parametersSchema, ({ term }) => {
    if (term !== undefined && !terms.includes(term)) {
      setText(`${term}\n${text}`.trimEnd());
    }
  });

  function submit(): void {
    setIsSubmitted(true);
    const product = productField.validate();
    if (product && !termsError) {
      creation.mutate({ product, terms });
    }
  }

  return (
    <TextToolForm kind="indexCheck" creation={creation} onSubmit={submit}>
      <ProductField field={productField} />
      <TextField
        label={t('textTools.indexCheck.terms')}
        hint={t('textTools.indexCheck.termsHint')}
        placeholder={t('textTools.indexCheck.placeholder')}
        minLines={4}
        autoCapitalize="none"
        value={text}
        error={isSubmitted ? termsError : undefined}
        onChangeText={setText}
        labelTrailing={
          <AppText
            variant="caption"
            color={terms.length > MAX_INDEX_TERM_COUNT ? 'error' : 'neutral'}
          >
            {terms.length} / {MAX_INDEX_TERM_COUNT}
          </AppText>
        }
      />
    </TextToolForm>
  );
}
