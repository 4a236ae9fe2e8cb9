import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, CopyButton, IconTile, Row, Tag } from '../common';

const FORMAT_NAMES_BY_LENGTH: Partial<Record<number, string>> = {
  8: 'EAN-8',
  12: 'UPC-A',
  13: 'EAN-13',
};

export function BarcodeCard({ code, isValid }: { code: string; isValid: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatName = /^\d+$/.test(code) ? FORMAT_NAMES_BY_LENGTH[code.length] : undefined;
  const tone = isValid ? 'primary' : 'error';
  return (
    <Card aria-live="polite">
      <Row gap="md">
        <IconTile icon="barcode-outline" tone={tone} size={48} />
        <Column fill gap="xs">
          <AppText selectable variant="title" numberOfLines={2}>
            {code}
          </AppText>
          <Row wrap gap="xs">
            <Tag
              tone={tone}
              icon={isValid ? 'checkmark-circle' : 'close-circle'}
              label={t(isValid ? 'market.scanner.valid' : 'market.scanner.invalid')}
            />
            {formatName && <Tag label={formatName} />}
          </Row>
        </Column>
        {isValid && <CopyButton text={code} subject={t('market.scanner.number')} />}
      </Row>
      {!isValid && (
        <AppText color="neutral">
          {t(formatName ? 'market.scanner.wrongCheckDigit' : 'market.scanner.wrongLength')}
        </AppText>
      )}
    </Card>
  );
}
