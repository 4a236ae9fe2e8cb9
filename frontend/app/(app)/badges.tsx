import { BADGE_IDS } from '@shelfgrade/core/academy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeRow } from '../../src/components/academy/BadgeRow';
import { QueryView } from '../../src/components/common';
import { Screen } from '../../src/components/layout';
import { useAcademyProgress } from '../../src/hooks/academy/useAcademy';

export default function BadgesRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useAcademyProgress();
  return (
    <Screen title={t('academy.badges')}>
      <QueryView query={query}>
        {(progress) =>
          BADGE_IDS.map((badgeId) => (
            <BadgeRow key={badgeId} badgeId={badgeId} progress={progress} />
          ))
        }
      </QueryView>
    </Screen>
  );
}
