import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  ListRow,
  Notice,
  Row,
  RowGroup,
  TextField,
} from '../../../src/components/common';
import { RecentResults } from '../../../src/components/tools/RecentResults';
import { Screen } from '../../../src/components/layout';
import { MessageField } from '../../../src/components/replies/MessageField';
import { ReplyOptionChips } from '../../../src/components/replies/ReplyOptionChips';
import { SafetySteps } from '../../../src/components/replies/SafetySteps';
import { UseTemplateButton } from '../../../src/components/replies/UseTemplateButton';
import { useCreateReply } from '../../../src/hooks/replies/useCreateReply';
import { useReplyForm } from '../../../src/hooks/replies/useReplyForm';

export default function NewReplyRoute(): ReactNode {
  const { t } = useTranslation();
  const form = useReplyForm();
  const { request } = form;
  const creation = useCreateReply(() => form.editMessage(''));
  const hasMessage = request.message.trim() !== '';
  const isValid = hasMessage && request.message.length <= MAX_TEXT_LENGTH;

  const footer = (
    <>
      <ErrorNotice error={creation.error} />
      <Row>
        <UseTemplateButton request={request} isDisabled={!isValid} />
        <Button
          fill
          label={t('replies.draft')}
          isDisabled={!isValid}
          isLoading={creation.isPending}
          onPress={() => creation.createReply(request)}
        />
      </Row>
    </>
  );

  return (
    <Screen title={t('common.jobs.kinds.buyerReply')} footer={hasMessage && footer}>
      <MessageField form={form} />
      {hasMessage && (
        <>
          {request.source === 'review' && <Notice message={t('replies.reviewNote')} />}
          {request.intent === 'safetyIncident' && <SafetySteps />}
          <ReplyOptionChips value={request} onChange={form.updateOptions} />
          <TextField
            label={t('replies.note')}
            hint={t('replies.noteHint')}
            minLines={1}
            value={request.note ?? ''}
            onChangeText={(note) => form.updateOptions({ note })}
          />
        </>
      )}
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          tone="primary"
          title={t('replies.templates.title')}
          onPress={() => router.push('/replies/templates')}
        />
      </RowGroup>
      {!hasMessage && <RecentResults kinds={['buyerReply']} />}
    </Screen>
  );
}
