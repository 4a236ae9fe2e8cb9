import type { JobContract } from '@shelfgrade/core/jobs';
import type { TextSource } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePasteText } from '../../hooks/product/usePasteText';
import { useTextSourceForm } from '../../hooks/text-tools/useTextSourceForm';
import { Button, ChipGroup, MarketplacePicker, TextField } from '../common';
import { ProductField } from '../product/ProductField';
import { TextToolForm } from './TextToolForm';

interface TextSourceFormProps {
  kind: 'shoppingAiCheck' | 'textCheck';
  contract: JobContract<TextSource, unknown>;
  defaultSource: TextSource['source'];
}

/** The form of a tool that reads a live listing or pasted text. */
export function TextSourceForm({ kind, contract, defaultSource }: TextSourceFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useTextSourceForm(contract, defaultSource);
  const pasteText = usePasteText(form.setText);
  return (
    <TextToolForm kind={kind} creation={form.creation} onSubmit={form.submit}>
      <ChipGroup
        label={t('textTools.source.label')}
        options={[
          { value: 'amazon', label: t('textTools.source.amazon'), icon: 'link' },
          { value: 'text', label: t('textTools.source.text'), icon: 'create-outline' },
        ]}
        value={form.source}
        onSelect={form.setSource}
      />
      {form.source === 'amazon' ? (
        <ProductField field={form.productField} onSubmit={form.submit} />
      ) : (
        <>
          <MarketplacePicker
            value={form.productField.marketplace}
            onSelect={form.productField.setMarketplace}
          />
          <TextField
            label={t('textTools.source.textLabel')}
            placeholder={t(`textTools.${kind}.placeholder`)}
            minLines={6}
            autoCorrect={false}
            value={form.text}
            error={form.textError}
            onChangeText={form.setText}
            labelTrailing={
              form.text === '' ? (
                <Button
                  size="small"
                  variant="text"
                  icon="clipboard-outline"
                  label={t('common.paste')}
                  onPress={pasteText}
                />
              ) : (
                <Button
                  size="small"
                  variant="text"
                  label={t('textTools.source.clear')}
                  onPress={form.clearText}
                />
              )
            }
          />
        </>
      )}
    </TextToolForm>
  );
}
