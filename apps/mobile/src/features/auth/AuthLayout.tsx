import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import signInPicture from '../../../assets/signIn.jpg';
import { MIN_TOUCH_SIZE, Screen, spacing, Text, Touchable, useTheme } from '../../ui';

type AuthLayoutProps = {
  title: string;
  subtitle: string;
  /** The line that leads to the other of the two screens. */
  alternative: { question: string; label: string; onPress: () => void };
  children: ReactNode;
};

/** The form sits at the bottom, within reach of the thumb, and the picture takes the remaining height. */
export function AuthLayout({ title, subtitle, alternative, children }: AuthLayoutProps): ReactNode {
  const { background } = useTheme().colors;
  const insets = useSafeAreaInsets();

  return (
    <Screen isEdgeToEdge contentStyle={styles.content}>
      <View aria-hidden style={styles.art}>
        <Image
          source={signInPicture}
          contentPosition={{ top: '20%', left: '50%' }}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[`${background}80`, `${background}00`, `${background}00`, `${background}D9`, background]}
          locations={[0, 0.2, 0.6, 0.88, 0.99]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={[styles.form, { paddingBottom: insets.bottom + spacing.sm }]}>
        <View style={styles.heading}>
          <Text role="heading" variant="largeTitle">
            {title}
          </Text>
          <Text color="textMuted">{subtitle}</Text>
        </View>
        {children}
        <Touchable aria-label={alternative.label} onPress={alternative.onPress} style={styles.alternative}>
          <Text variant="label" weight="regular" color="textMuted" align="center">
            {alternative.question}{' '}
            <Text variant="label" weight="semibold" color="accent">
              {alternative.label}
            </Text>
          </Text>
        </Touchable>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0, paddingTop: 0, gap: 0 },
  art: { flexGrow: 1, minHeight: 180, marginBottom: -spacing.xl },
  form: { gap: 10, paddingHorizontal: spacing.xl },
  heading: { gap: spacing.xs, paddingBottom: spacing.sm },
  alternative: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
