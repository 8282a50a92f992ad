import type { Picture } from '@trail-camera/contract/pictures';
import { getSpeciesName } from '@trail-camera/contract/species';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../i18n/useLanguage';
import { Icon, radius, spacing, Text, Touchable, useTheme } from '../../../ui';
import { BoxCrop } from './BoxCrop';

const CROP_SIZE = 56;

type BoxOptionProps = {
  label: string;
  caption: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
};

function BoxOption({ label, caption, isSelected, onPress, children }: BoxOptionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.accent : colors.surface }]}>
        <View style={[styles.crop, { backgroundColor: colors.surfaceRaised }]}>{children}</View>
      </View>
      <Text
        variant="small"
        color={isSelected ? 'accent' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

type BoxChooserProps = {
  picture: Picture;
  /** Undefined selects all boxes. */
  selectedId: string | undefined;
  onSelect: (detectionId: string | undefined) => void;
};

/** Shows the content of each box, from left to right as in the picture. */
export function BoxChooser({ picture, selectedId, onSelect }: BoxChooserProps): ReactNode {
  const { t } = useTranslation('picture');
  const language = useLanguage();
  const detections = picture.detections
    .flatMap(({ id, speciesCode, box }) =>
      box ? [{ id, box, name: getSpeciesName(speciesCode, language) }] : [],
    )
    .sort((first, second) => first.box.x - second.box.x);

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('correction.targets')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <BoxOption
        label={t('correction.all')}
        caption={t('correction.all')}
        isSelected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      >
        <Icon icon={LayoutGrid} />
      </BoxOption>
      {detections.map(({ id, box, name }, index) => (
        <BoxOption
          key={id}
          label={t('correction.box', { number: index + 1, name })}
          caption={name}
          isSelected={selectedId === id}
          onPress={() => onSelect(id)}
        >
          <BoxCrop picture={picture} box={box} size={CROP_SIZE} />
        </BoxOption>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  option: { maxWidth: 88, alignItems: 'center', gap: 2, marginRight: spacing.sm },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.control },
  crop: {
    width: CROP_SIZE,
    height: CROP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
});
