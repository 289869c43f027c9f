import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../../config/theme';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** False when the content scrolls by itself, as a list does. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  /** The main actions. They stay above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Sheets and dialogs, drawn over the whole screen. */
  overlay?: ReactNode;
}

export default function Screen({
  children,
  isScrollable = true,
  scrollViewRef,
  footer,
  overlay,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar already keeps the content clear of the home bar.
  const bottomInset = header.onBack ? insets.bottom : 0;

  return (
    <View style={styles.screen}>
      {/* Android draws edge to edge and does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, whose inset would otherwise show as a gap above it.
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <ScreenHeader {...header} />
        <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
          {isScrollable ? (
            <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {footer && <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>}
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
