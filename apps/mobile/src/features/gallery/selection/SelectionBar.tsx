import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, spacing, Spinner, Text, Touchable, useTheme, type IconComponent } from '../../../ui';
import { SpeciesPickerSheet } from '../../species/SpeciesPickerSheet';
import type { Selection } from './useSelection';
import { useSelectionActions } from './useSelectionActions';

type ActionProps = { icon: IconComponent; label: string; onPress: () => unknown; isBusy?: boolean };

function Action({ icon, label, onPress, isBusy = false }: ActionProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.action}
    >
      {isBusy ? <Spinner /> : <Icon icon={icon} size={22} />}
      <Text variant="small" weight="medium" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Offers only the actions that the user's role allows for every selected picture. */
export function SelectionBar({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation(['gallery', 'common']);
  const { colors } = useTheme();
  const actions = useSelectionActions(selection);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View role="toolbar" style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
      <View style={styles.actions}>
        <Action
          icon={actions.areAllFavourites ? StarOff : Star}
          label={t(actions.areAllFavourites ? 'selection.unfavourite' : 'selection.favourite')}
          onPress={actions.toggleFavourites}
        />
        {actions.canCorrect && (
          <Action icon={Pencil} label={t('selection.correct')} onPress={() => setIsPickerOpen(true)} />
        )}
        {actions.canDelete && (
          <Action
            icon={Trash}
            label={t('common:delete')}
            isBusy={actions.isDeleting}
            onPress={actions.deletePictures}
          />
        )}
      </View>
      {!actions.canCorrect && (
        <Text variant="small" color="textMuted" align="center" style={styles.hint}>
          {t('selection.viewerHint')}
        </Text>
      )}
      <SpeciesPickerSheet
        mode="single"
        isOpen={isPickerOpen}
        title={t('selection.correctTitle')}
        onClose={() => setIsPickerOpen(false)}
        onSelect={actions.correctPictures}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { margin: spacing.sm, borderRadius: radius.card },
  actions: { flexDirection: 'row' },
  action: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
