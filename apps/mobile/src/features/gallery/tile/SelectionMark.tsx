import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, Icon, radius } from '../../../ui';

// The light theme's dark green would vanish on a night picture.
const { colors } = darkTheme;

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <>
      {isSelected && <View style={[styles.outline, { borderColor: colors.accent }]} />}
      <View
        style={[
          styles.circle,
          { borderColor: colors.onPicture, backgroundColor: isSelected ? colors.accent : colors.scrim },
        ]}
      >
        {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  outline: { ...StyleSheet.absoluteFill, borderWidth: 3, borderRadius: radius.tile },
  circle: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
