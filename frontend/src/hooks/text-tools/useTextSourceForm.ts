import type { Job, JobContract } from '@shelfgrade/core/jobs';
import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import { textSourceSchema, type TextSource } from '@shelfgrade/core/text-tools';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showToast } from '../../store/toastStore';
import { useDraft } from '../common/useDraft';
import { useCreateJob } from '../jobs/useCreateJob';
import { useProductField, type ProductFieldState } from '../product/useProductField';

const draftSchema = z.string();

interface TextSourceFormState {
  source: TextSource['source'];
  setSource: (source: TextSource['source']) => void;
  productField: ProductFieldState;
  text: string;
  textError: string | undefined;
  setText: (text: string) => void;
  /** Empties the text and offers to undo that. */
  clearText: () => void;
  creation: UseMutationResult<Job, unknown, TextSource>;
  submit: () => void;
}

export function useTextSourceForm(
  contract: JobContract<TextSource, unknown>,
  defaultSource: TextSource['source'],
): TextSourceFormState {
  const { t } = useTranslation();
  const productField = useProductField();
  const [source, setSource] = useState(productField.text ? 'amazon' : defaultSource);
  const [text = '', setText] = useDraft(`${contract.kind}Text`, draftSchema);
  const [refusedText, setRefusedText] = useState<string>();
  const creation = useCreateJob(contract);

  function submit(): void {
    const input = textSourceSchema.safeParse(
      source === 'amazon'
        ? { source, product: productField.validate() }
        : { source, text, marketplace: productField.marketplace },
    ).data;
    if (input) {
      creation.mutate(input);
    } else if (source === 'text') {
      setRefusedText(text);
    }
  }

  const refusal =
    text.trim() === ''
      ? t('textTools.source.textRequired')
      : t('errors.textTooLong', { limit: MAX_TEXT_LENGTH });
  return {
    source,
    setSource,
    productField,
    text,
    textError: text === refusedText ? refusal : undefined,
    setText,
    clearText: () => {
      setText(undefined);
      showToast(t('textTools.source.cleared'), {
        label: t('common.undo'),
        onPress: () => setText(text),
      });
    },
    creation,
    submit,
  };
}
