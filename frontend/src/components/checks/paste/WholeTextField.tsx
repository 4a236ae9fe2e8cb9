import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePasteText } from '../../../hooks/product/usePasteText';
import { Button, TextField } from '../../common';

interface WholeTextFieldProps {
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

export function WholeTextField({ text, error, onChange }: WholeTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const pasteText = usePasteText(onChange);
  return (
    <>
      <TextField
        label={t('checks.paste.textLabel')}
        placeholder={t('checks.paste.placeholder')}
        hint={t('checks.paste.textHint')}
        minLines={9}
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={onChange}
      />
      {text === '' && (
        <Button
          variant="outlined"
          icon="clipboard-outline"
          label={t('checks.paste.fromClipboard')}
          onPress={pasteText}
        />
      )}
    </>
  );
}
