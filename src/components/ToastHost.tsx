import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, radius, shadows, spacing, tones, TOUCH_TARGET } from '../config/theme';
import { AppText, Icon, type IconName } from '../modules/common/components';
import type { ToastTone } from '../modules/common/toasts';

/** Clears the map toolbar, the tab bar and a one-button footer. */
const TOOLTIP_BOTTOM_OFFSET = 84;

const TOAST_ICONS: Record<ToastTone, IconName> = {
  success: 'check-circle',
  info: 'info',
  warning: 'warning',
  error: 'error',
};

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast('success', text1),
  info: ({ text1 }) => renderToast('info', text1),
  warning: ({ text1 }) => renderToast('warning', text1),
  error: ({ text1 }) => renderToast('error', text1),
  tooltip: ({ text1 }) => (
    <View style={styles.tooltip}>
      <AppText variant="detail" color={colors.onAccent}>
        {text1}
      </AppText>
    </View>
  ),
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + TOOLTIP_BOTTOM_OFFSET}
    />
  );
}

function renderToast(tone: ToastTone, message: string | undefined) {
  return (
    <View style={[styles.toast, { backgroundColor: tones[tone].background }]}>
      <Icon name={TOAST_ICONS[tone]} color={tones[tone].color} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Both let taps through, so a message never blocks the control under it.
  toast: {
    pointerEvents: 'none',
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    ...shadows.floating,
  },
  message: { flexShrink: 1 },
  tooltip: {
    pointerEvents: 'none',
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
});
