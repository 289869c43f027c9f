import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Tone } from '../../config/theme';

export type ToastTone = Exclude<Tone, 'neutral'>;

const TOAST_DURATION_MS = 4000;
const TOOLTIP_DURATION_MS = 2500;

/** Shows a short message at the top of the screen. */
export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: tone, text1: message, position: 'top', visibilityTime: TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows why a control is disabled, above the bottom actions. */
export function showTooltip(message: string): void {
  Toast.show({ type: 'tooltip', text1: message, position: 'bottom', visibilityTime: TOOLTIP_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}
