import type { ReplyRequest } from '@shelfgrade/core/replies';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Notice, Row } from '../common';

const PREVIEW_LENGTH = 280;

export function BuyerMessageCard({
  message,
  source,
  children,
}: PropsWithChildren<Pick<ReplyRequest, 'message' | 'source'>>): ReactNode {
  const { t } = useTranslation();
  const [isCollapsed, setIsCollapsed] = useState(message.length > PREVIEW_LENGTH);
  return (
    <>
      <Card>
        <AppText role="heading" variant="label">
          {t(`replies.sources.${source}`)}
        </AppText>
        <AppText
          color="neutral"
          selectable={!isCollapsed}
          numberOfLines={isCollapsed ? 4 : undefined}
        >
          {message}
        </AppText>
        {isCollapsed && (
          <Row>
            <Button
              variant="text"
              label={t('replies.showWholeMessage')}
              onPress={() => setIsCollapsed(false)}
            />
          </Row>
        )}
        {children}
      </Card>
      {source === 'review' && <Notice message={t('replies.reviewNote')} />}
    </>
  );
}
