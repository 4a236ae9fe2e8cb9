import { AppError } from '@shelfgrade/core/errors';
import { consentRenewalSchema, consentResultSchema } from '@shelfgrade/core/seller';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../src/components/layout';
import {
  ConsentFailure,
  LinkActivation,
  RenewalPrompt,
} from '../../src/components/seller/ConsentSteps';
import { LinkSellerCard } from '../../src/components/seller/LinkSellerCard';

function ConsentStep(): ReactNode {
  const parameters = useLocalSearchParams();
  const result = consentResultSchema.safeParse(parameters).data;
  if (result) {
    return 'activationCode' in result ? (
      <LinkActivation activationCode={result.activationCode} />
    ) : (
      <ConsentFailure error={new AppError(result.failure)} />
    );
  }
  const renewal = consentRenewalSchema.safeParse(parameters).data;
  return renewal ? <RenewalPrompt renewal={renewal} /> : <LinkSellerCard />;
}

export default function SellerLinkRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('seller.link.title')}>
      <ConsentStep />
    </Screen>
  );
}
