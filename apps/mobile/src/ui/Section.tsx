import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme';

type SectionProps = {
  title?: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  footnote?: string;
  children: ReactNode;
};

export function Section({ title, accessory, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={styles.heading}>
          <Text role="heading" variant="label" weight="semibold">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  footnote: { paddingHorizontal: spacing.lg },
});
