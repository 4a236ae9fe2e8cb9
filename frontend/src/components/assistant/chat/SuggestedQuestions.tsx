import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Chip } from '../../common';

const QUESTION_IDS = ['start', 'profit', 'goals', 'changes', 'title', 'sales', 'reviews'] as const;

export function SuggestedQuestions({
  onSelect,
}: {
  onSelect: (question: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {QUESTION_IDS.map((questionId) => {
        const question = t(`assistant.chat.questions.${questionId}`);
        return <Chip key={questionId} label={question} onPress={() => onSelect(question)} />;
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
