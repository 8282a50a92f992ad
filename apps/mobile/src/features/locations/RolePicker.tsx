import type { PartnerRole } from '@trail-camera/contract/locations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, spacing, Text, Touchable, useTheme } from '../../ui';
import { ROLE_ICONS } from './roleIcons';

const ROLES = ['viewer', 'manager'] as const;

type RolePickerProps = {
  role: PartnerRole;
  onChange: (role: PartnerRole) => unknown;
};

export function RolePicker({ role, onChange }: RolePickerProps): ReactNode {
  const { t } = useTranslation('locations');
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={t('role')} style={styles.group}>
      {ROLES.map((option) => {
        const isSelected = option === role;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => isSelected || onChange(option)}
            style={[
              styles.option,
              isSelected
                ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <Icon icon={ROLE_ICONS[option]} color={isSelected ? 'accent' : 'text'} />
            <Text variant="headline">{t(`roles.${option}`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`roleDescriptions.${option}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: spacing.xs, padding: spacing.md, borderWidth: 2, borderRadius: radius.card },
});
