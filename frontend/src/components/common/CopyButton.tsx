import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/common/useCopyText';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface CopyButtonProps {
  text: string;
  /** What is copied, for screen readers: "Title" gives "Copy Title". */
  subject: string;
  /** Shows the word "Copy" beside the icon. */
  hasLabel?: boolean;
}

export function CopyButton({ text, subject, hasLabel }: CopyButtonProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const label = t('common.copySubject', { subject });
  const sharedProps = {
    icon: 'copy-outline',
    onPress: () => void copyText(text),
    isDisabled: text === '',
  } as const;
  if (hasLabel) {
    return (
      <Button variant="text" label={t('common.copy')} accessibilityLabel={label} {...sharedProps} />
    );
  }
  return <IconButton label={label} color="primary" size={20} {...sharedProps} />;
}
