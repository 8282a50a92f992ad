import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { RowInsetContext } from './RowContent';
import { spacing, useTheme } from './theme';

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card of rows with a divider between its direct children. */
export function List({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.list}>
      <RowInsetContext value={spacing.lg}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </RowInsetContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
  list: { padding: 0, gap: 0 },
});
