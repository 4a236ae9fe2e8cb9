import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField, type TextFieldProps } from '../common';

export function PasswordField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          color="neutral"
          size={20}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
