import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type IconName } from '../common';

const SECTION_ICONS = {
  complaints: 'happy-outline',
  praise: 'heart-outline',
  months: 'calendar-outline',
  variants: 'color-palette-outline',
} satisfies Record<string, IconName>;

export function EmptySection({ section }: { section: keyof typeof SECTION_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SECTION_ICONS[section]}
      title={t(`reviews.empty.${section}.title`)}
      message={t(`reviews.empty.${section}.message`)}
    />
  );
}
