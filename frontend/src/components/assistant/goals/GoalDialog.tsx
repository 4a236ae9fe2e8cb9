import { zodResolver } from '@hookform/resolvers/zod';
import {
  GOAL_METRICS,
  MAX_GOAL_TEXT_LENGTH,
  type GoalInput,
  type GoalMetric,
} from '@shelfgrade/core/assistant';
import { MARKETPLACES } from '@shelfgrade/core/marketplaces';
import { addMonths } from 'date-fns/addMonths';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveGoal } from '../../../hooks/assistant/useGoals';
import { useInputFormatters } from '../../../hooks/calculators/useInputFormatters';
import { useDraft } from '../../../hooks/common/useDraft';
import { useFormatters } from '../../../hooks/common/useFormatters';
import { useLanguage } from '../../../hooks/common/useLanguage';
import { useMarketplace } from '../../../hooks/common/useMarketplace';
import {
  AppText,
  Button,
  Chip,
  ChipGroup,
  Column,
  Dialog,
  ErrorNotice,
  Row,
  TextField,
  type TextFieldProps,
} from '../../common';
import { createGoalFormSchema, goalFormValuesSchema, type GoalFormValues } from './goalForm';

const DUE_DATE_MONTH_COUNTS = [1, 3];
const NUMERIC_DATE_FORMAT: Intl.DateTimeFormatOptions = {
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
};

interface GoalFieldProps extends TextFieldProps {
  control: Control<GoalFormValues, unknown, GoalInput>;
  name: keyof GoalFormValues;
}

function GoalField({ control, name, ...props }: GoalFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface GoalDialogProps {
  goalId: string;
  /** Undefined for a new goal. */
  goal?: GoalInput;
  onClose: () => void;
}

/** Closing it without saving keeps the typed values for the next time that it opens. */
export function GoalDialog({ goalId, goal, onClose }: GoalDialogProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const { formatNumberInput } = useInputFormatters();
  const [usualMarketplace] = useMarketplace();
  const [draft, setDraft] = useDraft(
    `assistant.goal.${goal ? goalId : 'new'}`,
    goalFormValuesSchema,
  );
  const saveGoal = useSaveGoal();

  const { control, handleSubmit, setValue, getValues } = useForm<
    GoalFormValues,
    unknown,
    GoalInput
  >({
    resolver: zodResolver(createGoalFormSchema(language, t)),
    defaultValues: draft ?? {
      text: goal?.text ?? '',
      metric: goal?.metric ?? 'revenue',
      marketplace: goal ? (goal.marketplace ?? 'all') : usualMarketplace,
      targetValue: formatNumberInput(goal?.targetValue) ?? '',
      manualValue: formatNumberInput(goal?.manualValue) ?? '',
      dueDate: goal?.dueDate ? formatDate(goal.dueDate, NUMERIC_DATE_FORMAT) : '',
    },
  });
  const [metric, marketplace] = useWatch({ control, name: ['metric', 'marketplace'] });
  const marketplaceOptions = [
    ...(metric === 'units'
      ? [{ value: 'all' as const, label: t('assistant.goals.allMarketplaces') }]
      : []),
    ...MARKETPLACES.map((value) => ({ value, label: t(`common.marketplaces.${value}`) })),
  ];

  function selectMetric(nextMetric: GoalMetric): void {
    setValue('metric', nextMetric);
    if (nextMetric === 'revenue' && marketplace === 'all') {
      setValue('marketplace', usualMarketplace);
    }
  }

  function closeWithDraft(values: GoalFormValues | undefined): void {
    setDraft(values);
    onClose();
  }

  const submitForm = handleSubmit((input) =>
    saveGoal.mutate({ goalId, goal: input }, { onSuccess: () => closeWithDraft(undefined) }),
  );
  const actions = (
    <>
      <ErrorNotice error={saveGoal.error} />
      <Button
        label={t('assistant.goals.save')}
        isLoading={saveGoal.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <Dialog
      isOpen
      title={t(goal ? 'assistant.goals.edit' : 'assistant.goals.add')}
      onClose={() => closeWithDraft(getValues())}
      actions={actions}
    >
      <GoalField
        control={control}
        name="text"
        label={t('assistant.goals.text')}
        placeholder={t('assistant.goals.textPlaceholder')}
        maxLength={MAX_GOAL_TEXT_LENGTH}
      />
      <Column>
        <AppText variant="label">{t('assistant.goals.metric')}</AppText>
        <ChipGroup
          label={t('assistant.goals.metric')}
          options={GOAL_METRICS.map((value) => ({
            value,
            label: t(`assistant.goals.metrics.${value}`),
          }))}
          value={metric}
          onSelect={selectMetric}
        />
        {metric !== 'manual' && (
          <ChipGroup
            label={t('common.marketplace')}
            options={marketplaceOptions}
            value={marketplace}
            onSelect={(value) => setValue('marketplace', value)}
          />
        )}
      </Column>
      <Row align="flex-start">
        <Column fill>
          <GoalField
            control={control}
            name="targetValue"
            inputMode="decimal"
            label={t(
              metric === 'manual'
                ? 'assistant.goals.manualTarget'
                : 'assistant.goals.measuredTarget',
            )}
          />
        </Column>
        {metric === 'manual' && (
          <Column fill>
            <GoalField
              control={control}
              name="manualValue"
              inputMode="decimal"
              label={t('assistant.goals.manualValue')}
            />
          </Column>
        )}
      </Row>
      <Column gap="none">
        <GoalField
          control={control}
          name="dueDate"
          icon="calendar-outline"
          keyboardType="numbers-and-punctuation"
          label={t('assistant.goals.dueDate')}
          placeholder={t('assistant.goals.dueDatePlaceholder')}
        />
        <Row wrap>
          {DUE_DATE_MONTH_COUNTS.map((count) => (
            <Chip
              key={count}
              label={t('assistant.goals.inMonths', { count })}
              onPress={() =>
                setValue(
                  'dueDate',
                  formatDate(addMonths(new Date(), count).getTime(), NUMERIC_DATE_FORMAT),
                  { shouldValidate: true },
                )
              }
            />
          ))}
        </Row>
      </Column>
    </Dialog>
  );
}
