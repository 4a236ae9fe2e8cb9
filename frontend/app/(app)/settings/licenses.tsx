import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../src/components/common';
import { ListScreen } from '../../../src/components/layout';
import licenses from '../../../src/constants/licenses.json';

export default function LicensesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('settings.about.licenses')}
      worksOffline
      listProps={{
        data: licenses,
        keyExtractor: ({ name }) => name,
        renderItem: ({ item: { name, license, copyright, url } }) => (
          <RowGroup>
            <ListRow
              title={name}
              description={copyright}
              value={license}
              onPress={url ? () => void openURL(url) : undefined}
            />
          </RowGroup>
        ),
      }}
    />
  );
}
