import { REPLY_TONES, RESOLUTIONS_BY_INTENT, type ReplyOptions } from '@shelfgrade/core/replies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ChipGroup, Column } from '../common';

interface ReplyOptionChipsProps {
  value: ReplyOptions;
  onChange: (change: Partial<ReplyOptions>) => void;
}

export function ReplyOptionChips({
  value: { intent, resolution, tone },
  onChange,
}: ReplyOptionChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <AppText variant="label">{t('replies.resolution')}</AppText>
      <ChipGroup
        key={intent}
        label={t('replies.resolution')}
        value={resolution}
        onSelect={(value) => onChange({ resolution: value })}
        options={RESOLUTIONS_BY_INTENT[intent].map((value) => ({
          value,
          label: t(`replies.resolutions.${value}`),
        }))}
      />
      <AppText variant="label">{t('replies.tone')}</AppText>
      <ChipGroup
        label={t('replies.tone')}
        value={tone}
        onSelect={(value) => onChange({ tone: value })}
        options={REPLY_TONES.map((value) => ({ value, label: t(`replies.tones.${value}`) }))}
      />
    </Column>
  );
}
