import { AppError } from '@shelfgrade/core/errors';
import { MAX_REVIEW_FILE_BYTES } from '@shelfgrade/core/limits';
import {
  combineImports,
  isReviewPage,
  parseReviewText,
  reviewImportSchema,
  type CombinedImport,
} from '@shelfgrade/core/review-import';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiClient } from '../../context/ApiContext';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../store/toastStore';
import { useDraft } from '../common/useDraft';

const sourceSchema = reviewImportSchema.extend({ id: z.string(), name: z.string().optional() });
const sourcesSchema = z.array(sourceSchema);
const textSchema = z.string();

/** One paste, file or earlier analysis. It holds parsed reviews only, so no reviewer's name. */
type ReviewSource = z.infer<typeof sourceSchema>;

export interface ReviewSources {
  sources: ReviewSource[];
  /** The content of the text field. It counts towards `combined` before it is added. */
  text: string;
  setText: (text: string) => void;
  combined: CombinedImport;
  /** Replaces an earlier source with the same ID. */
  addSource: (source: ReviewSource) => void;
  addPaste: (text: string) => void;
  fileImport: UseMutationResult<ReviewSource | undefined, unknown, void>;
  removeSource: (id: string) => void;
  clearSources: () => void;
}

/** The reviews collected for the next analysis. They stay on the device until it starts. */
export function useReviewSources(): ReviewSources {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { documentPicker } = useServices();
  const [storedSources, setSources] = useDraft('reviewSources', sourcesSchema);
  const [text = '', setText] = useDraft('reviewText', textSchema);
  const sources = useMemo(() => storedSources ?? [], [storedSources]);
  const combined = useMemo(
    () => combineImports([...sources, parseReviewText(text)]),
    [sources, text],
  );

  function addSource(source: ReviewSource): void {
    setSources([...sources.filter(({ id }) => id !== source.id), source]);
    showToast(t('reviews.import.added', { count: source.reviews.length }));
  }

  const addPaste = (pastedText: string): void =>
    addSource({ id: randomUUID(), ...parseReviewText(pastedText) });

  /** A page pasted into the field is added at once, so that its reviewers' names are never kept. */
  function changeText(nextText: string): void {
    const insertedText = nextText.replace(text, '');
    if (nextText.includes(text) && isReviewPage(insertedText)) {
      addPaste(insertedText);
    } else {
      setText(nextText);
    }
  }

  const fileImport = useMutation({
    mutationFn: async () => {
      const selection = await documentPicker.selectDocument(MAX_REVIEW_FILE_BYTES);
      if (selection.status === 'tooLarge') {
        throw new AppError('reviewFileTooLarge');
      }
      if (selection.status === 'cancelled') {
        return undefined;
      }
      const { fileName, contentBase64 } = selection;
      return {
        id: randomUUID(),
        name: fileName,
        ...(await apiClient.readReviewFile.mutate({ fileName, contentBase64 })),
      };
    },
    onSuccess: (source) => source && addSource(source),
  });

  return {
    sources,
    text,
    setText: changeText,
    combined,
    fileImport,
    addSource,
    addPaste,
    removeSource: (id) => {
      setSources(sources.filter((source) => source.id !== id));
      showToast(t('reviews.import.removed'), {
        label: t('common.undo'),
        onPress: () => setSources(sources),
      });
    },
    clearSources: () => {
      setSources(undefined);
      setText(undefined);
    },
  };
}
