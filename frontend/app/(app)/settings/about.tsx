import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  BrandGradient,
  BrandMark,
  Card,
  Icon,
  ListRow,
  RowGroup,
} from '../../../src/components/common';
import { Screen } from '../../../src/components/layout';
import { useServices } from '../../../src/context/ServicesContext';
import { radius, spacing } from '../../../src/theme';

const TOPICS = ['independence', 'ai'] as const;
const LINKS = [
  { name: 'supportUrl', icon: 'help-buoy-outline' },
  { name: 'privacyUrl', icon: 'shield-outline' },
  { name: 'termsUrl', icon: 'document-text-outline' },
] as const;

export default function AboutRoute(): ReactNode {
  const { t } = useTranslation();
  const { configuration } = useServices();
  return (
    <Screen title={t('settings.about.title')} worksOffline>
      <BrandGradient style={styles.brand}>
        <BrandMark />
        <AppText color="onBrand" align="center">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </BrandGradient>
      {TOPICS.map((topic) => (
        <Card key={topic} gap="xs">
          <AppText role="heading" variant="subheading">
            {t(`settings.about.${topic}.title`)}
          </AppText>
          <AppText color="neutral">{t(`settings.about.${topic}.text`)}</AppText>
        </Card>
      ))}
      <RowGroup>
        {LINKS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.about.${name}`)}
            trailing={<Icon name="open-outline" />}
            onPress={() => void openURL(configuration[name])}
          />
        ))}
        <ListRow
          icon="code-slash-outline"
          title={t('settings.about.licenses')}
          onPress={() => router.push('/settings/licenses')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { padding: spacing.xl, borderRadius: radius.lg } });
