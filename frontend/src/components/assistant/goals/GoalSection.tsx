import type { Goal, GoalInput } from '@shelfgrade/core/assistant';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteGoal, useGoals, useSaveGoal } from '../../../hooks/assistant/useGoals';
import { useErrorMessage } from '../../../hooks/common/useErrorMessage';
import { showToast } from '../../../store/toastStore';
import { Button, EmptyState, QueryView, type ButtonProps } from '../../common';
import { GoalCard } from './GoalCard';
import { GoalDialog } from './GoalDialog';

export function GoalSection(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const query = useGoals();
  const deletion = useDeleteGoal();
  const restoration = useSaveGoal();
  const [editedGoal, setEditedGoal] = useState<{ goalId: string; goal?: GoalInput }>();
  const addButton: ButtonProps = {
    icon: 'add',
    label: t('assistant.goals.add'),
    onPress: () => setEditedGoal({ goalId: randomUUID() }),
  };
  const showError = (error: unknown): void => showToast(getErrorMessage(error));

  function deleteGoal({ id: goalId, currentValue, previousValue, ...goal }: Goal): void {
    const undoAction = {
      label: t('common.undo'),
      onPress: () => void restoration.mutateAsync({ goalId, goal }).catch(showError),
    };
    deletion
      .mutateAsync({ goalId })
      .then(() => showToast(t('assistant.goals.deleted'), undoAction), showError);
  }

  return (
    <>
      <QueryView query={query}>
        {(goals) =>
          goals.length === 0 ? (
            <EmptyState
              icon="flag-outline"
              title={t('assistant.goals.emptyTitle')}
              message={t('assistant.goals.emptyMessage')}
              action={addButton}
            />
          ) : (
            <>
              {goals.map((goal) => (
                <GoalCard
                  key={goal.id}
                  goal={goal}
                  onEdit={() => setEditedGoal({ goalId: goal.id, goal })}
                  onDelete={() => deleteGoal(goal)}
                />
              ))}
              <Button {...addButton} />
            </>
          )
        }
      </QueryView>
      {editedGoal && <GoalDialog {...editedGoal} onClose={() => setEditedGoal(undefined)} />}
    </>
  );
}
