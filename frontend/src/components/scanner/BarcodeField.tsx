import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Card, TextField } from '../common';

export function BarcodeField({ onSubmit }: { onSubmit: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';
  const submitText = (): void => {
    if (!isEmpty) {
      Keyboard.dismiss();
      onSubmit(text);
    }
  };
  return (
    <Card>
      <TextField
        label={t('market.scanner.manualEntry')}
        hint={t('market.scanner.manualEntryHint')}
        inputMode="numeric"
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        trailing={
          <Button
            size="small"
            label={t('market.scanner.lookUp')}
            isDisabled={isEmpty}
            onPress={submitText}
          />
        }
      />
    </Card>
  );
}
