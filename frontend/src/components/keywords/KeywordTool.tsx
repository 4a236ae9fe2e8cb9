import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import { countUtf8Bytes } from '@shelfgrade/core/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarketplace } from '../../hooks/common/useMarketplace';
import { useKeywordForm } from '../../hooks/tools/useKeywordForm';
import { CollapsibleFields } from '../calculators/CollapsibleFields';
import {
  AppText,
  Card,
  MarketplacePicker,
  Notice,
  SwitchRow,
  TextField,
  type TextFieldProps,
} from '../common';
import { Screen } from '../layout';
import { ChooseProductButton } from '../seller/ChooseProductButton';
import { ByteCounter } from './ByteCounter';
import { KeywordResult } from './KeywordResult';

export function KeywordTool(): ReactNode {
  const { t } = useTranslation();
  const [marketplace, setMarketplace] = useMarketplace();
  const { values, updateValues, result } = useKeywordForm(marketplace);

  const bindText = (name: 'text' | 'title' | 'brand'): TextFieldProps => ({
    label: t(`tools.keywords.fields.${name}`),
    value: values[name],
    onChangeText: (text) => updateValues({ [name]: text }),
    error:
      values[name].length > MAX_TEXT_LENGTH
        ? t('errors.textTooLong', { limit: MAX_TEXT_LENGTH })
        : undefined,
  });

  return (
    <Screen worksOffline title={t('tools.names.keywords')} pinned={<ByteCounter result={result} />}>
      <MarketplacePicker value={marketplace} onSelect={setMarketplace} />
      <Card gap="md">
        <TextField
          {...bindText('text')}
          minLines={4}
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={t('tools.keywords.placeholder')}
          labelTrailing={
            <AppText variant="caption" color="neutral">
              {t('tools.keywords.typedBytes', { count: countUtf8Bytes(values.text) })}
            </AppText>
          }
        />
        <ChooseProductButton
          marketplace={marketplace}
          onChoose={(offer) => {
            updateValues({ title: offer.title, brand: offer.brand ?? '' });
            setMarketplace(offer.marketplace);
          }}
        />
        <TextField {...bindText('title')} minLines={1} />
        <CollapsibleFields
          label={t('tools.keywords.prohibitedOptions')}
          summary={values.brand}
          isIncomplete={values.brand.length > MAX_TEXT_LENGTH}
        >
          <TextField {...bindText('brand')} autoCorrect={false} />
          <SwitchRow
            title={t('tools.keywords.removeProhibited')}
            isOn={values.shouldRemoveProhibited}
            onChange={(shouldRemoveProhibited) => updateValues({ shouldRemoveProhibited })}
          />
        </CollapsibleFields>
      </Card>
      {result ? (
        <KeywordResult result={result} />
      ) : (
        <Notice icon="bulb" message={t('tools.keywords.empty')} />
      )}
    </Screen>
  );
}
