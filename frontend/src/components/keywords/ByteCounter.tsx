import { MAX_SEARCH_TERM_BYTES, type SearchTermResult } from '@shelfgrade/core/search-terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ProgressBar, Row, Tag } from '../common';

export function ByteCounter({ result }: { result: SearchTermResult | undefined }): ReactNode {
  const { t } = useTranslation();
  const byteCount = result?.byteCount ?? 0;
  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText variant="title">
          {t('tools.keywords.byteCounter', { byteCount, limit: MAX_SEARCH_TERM_BYTES })}
        </AppText>
        {result?.isTrimmed ? (
          <Tag tone="warning" icon="cut" label={t('tools.keywords.trimmed')} />
        ) : (
          <Tag
            tone="primary"
            label={t('tools.keywords.freeBytes', { count: MAX_SEARCH_TERM_BYTES - byteCount })}
          />
        )}
      </Row>
      <ProgressBar
        ratio={byteCount / MAX_SEARCH_TERM_BYTES}
        tone={result?.isTrimmed ? 'warning' : 'primary'}
        height={8}
      />
    </Card>
  );
}
