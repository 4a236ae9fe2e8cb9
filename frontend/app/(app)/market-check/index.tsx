import { MARKETPLACES } from '@shelfgrade/core/marketplaces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  ChipGroup,
  ErrorNotice,
  Notice,
  TextField,
} from '../../../src/components/common';
import { Screen } from '../../../src/components/layout';
import { PhotoField } from '../../../src/components/photos/PhotoField';
import { RecentResults } from '../../../src/components/tools/RecentResults';
import { useMarketCheckForm } from '../../../src/hooks/market/useMarketCheckForm';

export default function MarketCheckRoute(): ReactNode {
  const { t } = useTranslation();
  const form = useMarketCheckForm();
  const { values, updateValues, fieldErrors } = form;
  const selectionError = fieldErrors.photo ?? fieldErrors.marketplaces;
  return (
    <Screen
      title={t('tools.names.marketCheck')}
      footer={
        <>
          {selectionError ? (
            <Notice tone="error" message={selectionError} />
          ) : (
            <ErrorNotice error={form.error} />
          )}
          <Button
            label={t('market.form.submit')}
            icon="trending-up"
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <AppText color="neutral">{t('market.form.introduction')}</AppText>
      <ChipGroup
        label={t('market.form.source')}
        options={[
          { value: 'photo', label: t('market.form.fromPhoto'), icon: 'camera-outline' },
          { value: 'text', label: t('market.form.fromText'), icon: 'create-outline' },
        ]}
        value={values.source}
        onSelect={(source) => updateValues({ source })}
      />
      {values.source === 'photo' ? (
        <PhotoField value={form.photo} onChange={form.setPhoto} />
      ) : (
        <Card>
          <TextField
            label={t('market.form.text')}
            placeholder={t('market.form.placeholder')}
            minLines={2}
            error={fieldErrors.text}
            value={values.text}
            onChangeText={(text) => updateValues({ text })}
          />
        </Card>
      )}
      <Card gap="xs">
        <AppText variant="label">{t('market.form.marketplaces')}</AppText>
        <ChipGroup
          wrap
          label={t('market.form.marketplaces')}
          options={MARKETPLACES.map((value) => ({
            value,
            label: t(`common.marketplaces.${value}`),
          }))}
          value={values.marketplaces}
          onSelect={form.toggleMarketplace}
        />
      </Card>
      <RecentResults kinds={['marketCheck']} />
    </Screen>
  );
}
