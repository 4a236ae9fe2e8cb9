import {
  BUYER_INTENTS,
  REPLY_LANGUAGES,
  type BuyerIntent,
  type ReplyOptions,
} from '@shelfgrade/core/replies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type Tone } from '../../theme';
import { OptionDialog, Row, Tag, Touchable, type IconName, type Option } from '../common';

export const INTENT_ICONS: Record<BuyerIntent, IconName> = {
  deliveryStatus: 'navigate-outline',
  damagedOrDefective: 'construct-outline',
  wrongOrMissingItem: 'swap-horizontal-outline',
  returnOrRefund: 'return-down-back-outline',
  cancellation: 'close-circle-outline',
  invoice: 'receipt-outline',
  productQuestion: 'help-circle-outline',
  safetyIncident: 'medkit-outline',
  other: 'chatbubble-outline',
};

interface TagSelectProps<Value extends string> {
  title: string;
  tone: Tone;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

function TagSelect<Value extends string>({
  tone,
  ...dialogProps
}: TagSelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label =
    dialogProps.options.find((option) => option.value === dialogProps.value)?.label ?? '';
  return (
    <>
      <Touchable
        aria-label={`${dialogProps.title}: ${label}`}
        style={styles.target}
        onPress={() => setIsOpen(true)}
      >
        <Tag label={label} tone={tone} icon="chevron-down" />
      </Touchable>
      <OptionDialog isOpen={isOpen} onClose={() => setIsOpen(false)} {...dialogProps} />
    </>
  );
}

type Classification = Pick<ReplyOptions, 'intent' | 'language'>;

interface MessageTagsProps {
  value: Classification;
  onChange: (change: Partial<Classification>) => void;
}

/** Shows a message's intent and language as tags that open their options. */
export function MessageTags({
  value: { intent, language },
  onChange,
}: MessageTagsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.row}>
      <TagSelect
        title={t('replies.topic')}
        tone={intent === 'safetyIncident' ? 'error' : 'warning'}
        value={intent}
        options={BUYER_INTENTS.map((value) => ({
          value,
          label: t(`replies.intents.${value}`),
          icon: INTENT_ICONS[value],
        }))}
        onSelect={(value) => onChange({ intent: value })}
      />
      <TagSelect
        title={t('replies.language')}
        tone="info"
        value={language}
        options={REPLY_LANGUAGES.map((value) => ({
          value,
          label: t(`replies.languages.${value}`),
        }))}
        onSelect={(value) => onChange({ language: value })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, marginVertical: -10 },
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
