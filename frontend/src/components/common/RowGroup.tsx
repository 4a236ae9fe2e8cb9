import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';

/** A card of divided rows, under an optional green heading. */
export function RowGroup({
  title,
  icon,
  children,
}: PropsWithChildren<{ title?: string; icon?: IconName }>): ReactNode {
  return (
    <Column>
      {title ? (
        <Row style={styles.header}>
          {icon && <Icon name={icon} color="primary" />}
          <AppText role="heading" variant="chip" color="primary" fill style={styles.title}>
            {title}
          </AppText>
        </Row>
      ) : null}
      <Card gap="none" style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  title: { textTransform: 'uppercase', fontWeight: '700', letterSpacing: 0.4 },
  card: { paddingVertical: spacing.xs },
});
