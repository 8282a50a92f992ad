import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, use, useState } from 'react';
import { StatusBar, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from './theme';
import { useRefreshControl } from './useRefreshControl';

type ScreenProps = {
  /** Stays above the scrolling content: a `Header` or `LargeHeader`, and perhaps a banner. */
  header?: ReactNode;
  /** Stays at the bottom and above the keyboard: the main buttons. */
  footer?: ReactNode;
  children?: ReactNode;
  /** False for content that scrolls or fills the screen itself. It then gets no margin or gap. */
  isScrollable?: boolean;
  /** True for content that extends below the status bar and the home bar, and applies the insets itself. */
  isEdgeToEdge?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => PromiseLike<unknown>;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  header,
  footer,
  children,
  isScrollable = true,
  isEdgeToEdge = false,
  onRefresh,
  style,
  contentStyle,
}: ScreenProps): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar covers the bottom inset. A tab with a footer (Onboarding) has no tab bar.
  const paddingBottom = isEdgeToEdge || (isTab && !footer) ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: isEdgeToEdge ? 0 : insets.top, paddingBottom },
        style,
      ]}
    >
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: paddingBottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.background }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
