import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, Text, useTheme } from '../../../ui';
import { ActionBarButton } from '../../picture/ActionBarButton';
import { SpeciesPickerSheet } from '../../species/SpeciesPickerSheet';
import type { Selection } from './useSelection';
import { useSelectionActions } from './useSelectionActions';

/** Offers only the actions that the user's role allows for every selected picture. */
export function SelectionBar({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation(['gallery', 'common']);
  const { colors } = useTheme();
  const actions = useSelectionActions(selection);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View role="toolbar" style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
      <View style={styles.actions}>
        <ActionBarButton
          icon={actions.areAllFavourites ? StarOff : Star}
          label={t(actions.areAllFavourites ? 'selection.unfavourite' : 'selection.favourite')}
          onPress={actions.toggleFavourites}
        />
        {actions.canCorrect && (
          <ActionBarButton
            icon={Pencil}
            label={t('selection.correct')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {actions.canDelete && (
          <ActionBarButton
            icon={Trash}
            label={t('common:delete')}
            isBusy={actions.isDeleting}
            isDisabled={actions.isDeleting}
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
  actions: { flexDirection: 'row', paddingVertical: spacing.xs },
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
