import { removeViolation, type ReplyViolation } from '@shelfgrade/core/replies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

/** Further violations appear as these are removed. */
const MAX_NOTICE_COUNT = 5;

interface ViolationNoticesProps {
  text: string;
  violations: ReplyViolation[];
  onChangeText: (text: string) => void;
}

export function ViolationNotices({
  text,
  violations,
  onChangeText,
}: ViolationNoticesProps): ReactNode {
  const { t } = useTranslation();
  return violations.slice(0, MAX_NOTICE_COUNT).map((violation, index) => {
    const quote = t('replies.quote', {
      text: text.slice(violation.startIndex, violation.endIndex),
    });
    return (
      <Notice
        key={index}
        tone="error"
        icon="shield"
        title={quote}
        message={t(`replies.rules.${violation.ruleId}`)}
        action={{
          label: t('common.remove'),
          accessibilityLabel: `${t('common.remove')} ${quote}`,
          onPress: () => onChangeText(removeViolation(text, violation)),
        }}
      />
    );
  });
}
