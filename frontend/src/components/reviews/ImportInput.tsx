import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePasteText } from '../../hooks/product/usePasteText';
import type { ReviewSources } from '../../hooks/reviews/useReviewSources';
import { AppText, Button, Card, ChipGroup, ErrorNotice, TextField } from '../common';
import { IMPORT_METHODS, type ImportMethod } from './ImportOptions';

/** Takes the next paste or file. */
export function ImportInput({
  draft,
  initialMethod,
}: {
  draft: ReviewSources;
  initialMethod: ImportMethod;
}): ReactNode {
  const { t } = useTranslation();
  const [method, setMethod] = useState(initialMethod);
  const pasteText = usePasteText(draft.addPaste);

  function addFieldText(): void {
    draft.addPaste(draft.text);
    draft.setText('');
  }

  return (
    <>
      <ChipGroup
        label={t('reviews.import.title')}
        options={IMPORT_METHODS.map((value) => ({
          value,
          label: t(`reviews.import.${value}.title`),
        }))}
        value={method}
        onSelect={setMethod}
      />
      {method === 'paste' ? (
        <Card gap="md">
          <TextField
            label={t('reviews.import.paste.label')}
            placeholder={t('reviews.import.paste.placeholder')}
            hint={t('reviews.import.paste.hint')}
            value={draft.text}
            onChangeText={draft.setText}
            minLines={4}
            autoCorrect={false}
          />
          {draft.text.trim() ? (
            <Button
              label={t('reviews.import.paste.addMore')}
              icon="add"
              variant="outlined"
              onPress={addFieldText}
            />
          ) : (
            <Button
              label={t('reviews.import.paste.fromClipboard')}
              icon="clipboard-outline"
              variant="outlined"
              onPress={pasteText}
            />
          )}
        </Card>
      ) : (
        <Card gap="md">
          <AppText color="neutral">{t('reviews.import.file.hint')}</AppText>
          <ErrorNotice error={draft.fileImport.error} />
          <Button
            label={t('reviews.import.file.choose')}
            icon="folder-open-outline"
            variant="outlined"
            isLoading={draft.fileImport.isPending}
            onPress={() => draft.fileImport.mutate()}
          />
        </Card>
      )}
    </>
  );
}
