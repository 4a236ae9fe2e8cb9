import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';
import { Keyboard, RefreshControl, StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../../theme';
import { Column } from '../common';
import { ScreenFrame, useContentBottomPadding, type ScreenFrameProps } from './Screen';

interface ListScreenProps<Item> extends ScreenFrameProps {
  /** Scrolls with the list, above its rows. */
  listHeader?: ReactNode;
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };
}

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A screen whose body is one virtualised list. */
export function ListScreen<Item>({
  listHeader,
  onRefresh,
  listProps,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const colors = useColors();
  const paddingBottom = useContentBottomPadding(frameProps.isTab);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.brandStart]}
      onRefresh={() => {
        setIsRefreshing(true);
        void Promise.allSettled([onRefresh()]).then(() => setIsRefreshing(false));
      }}
    />
  );
  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        ListHeaderComponent={
          listHeader ? (
            <Column gap="md" style={styles.header}>
              {listHeader}
            </Column>
          ) : null
        }
        ItemSeparatorComponent={RowSeparator}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingTop: spacing.md,
          paddingBottom,
        }}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  separator: { height: 10 },
});
