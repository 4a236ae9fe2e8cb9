import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AwardCelebration } from '../../../src/components/academy/AwardCelebration';
import { BadgePreview } from '../../../src/components/academy/BadgePreview';
import { ChallengeCard } from '../../../src/components/academy/ChallengeCard';
import { LevelCard } from '../../../src/components/academy/LevelCard';
import { StageList } from '../../../src/components/academy/StageList';
import { QueryView } from '../../../src/components/common';
import { Screen } from '../../../src/components/layout';
import { useAcademyProgress } from '../../../src/hooks/academy/useAcademy';

export default function AcademyRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useAcademyProgress();
  return (
    <Screen isTab title={t('common.tabs.academy')}>
      <QueryView query={query} skeletonCardCount={5}>
        {(progress) => (
          <>
            <LevelCard progress={progress} />
            <ChallengeCard progress={progress} />
            <BadgePreview earnedIds={progress.badgeIds} />
            <StageList completedIds={progress.completedLessonIds} />
            <AwardCelebration awards={progress.pendingAwards} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
