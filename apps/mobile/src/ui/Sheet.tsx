import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radius, spacing, ThemeOverride, useTheme } from './theme';
import { useSheetPresentation } from './useSheetPresentation';

const MIN_TOP_GAP = 56;

type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Replaces the close button beside the title. */
  action?: ReactNode;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps the greatest height, for content whose length changes while the user types. */
  isFullHeight?: boolean;
  children: ReactNode;
};

/** A bottom sheet as tall as its content. Its children are mounted only while it is visible. */
export function Sheet({
  isOpen,
  onClose,
  title,
  action,
  header,
  footer,
  isFullHeight = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - MIN_TOP_GAP;
  const keyboardHeight = useKeyboardState((state) => (isOpen && state.isVisible ? state.height : 0));
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // A line above the footer shows that the content continues below it.
  const borderColor = contentHeight > viewportHeight + 1 ? theme.colors.border : 'transparent';
  const { modalRef, handleDismiss } = useSheetPresentation(isOpen, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableContentPanningGesture={false}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: theme.colors.surface }}
      handleComponent={Handle}
      handleIndicatorStyle={[styles.handle, { backgroundColor: theme.colors.textMuted }]}
    >
      <BottomSheetView>
        {/* The sheet renders in a portal, outside its owner's theme. */}
        <ThemeOverride value={theme}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              isFullHeight ? { height: maxHeight } : { maxHeight },
              { paddingBottom: Math.max(insets.bottom, keyboardHeight) },
            ]}
          >
            <View style={styles.titleRow}>
              <Text role="heading" variant="smallTitle" style={styles.title}>
                {title}
              </Text>
              {action ?? (
                <View style={styles.closeButton}>
                  <IconButton icon={X} label={t('close')} color="textMuted" onPress={onClose} />
                </View>
              )}
            </View>
            {Boolean(header) && <View style={styles.bar}>{header}</View>}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {Boolean(footer) && <View style={[styles.bar, styles.footer, { borderColor }]}>{footer}</View>}
          </View>
        </ThemeOverride>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

// The library's own backdrop, background and handle announce themselves to screen readers, in English.

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[styles.background, style]} />;
}

function Handle(props: BottomSheetHandleProps): ReactNode {
  return (
    <BottomSheetHandle
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: { width: 36, opacity: 0.4 },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.md },
  bar: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md, borderTopWidth: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
