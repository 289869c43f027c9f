import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { artworkColors, colors, radius, spacing } from '../../../config/theme';
import { AppText, Touchable } from '../../common/components';

const LOGO_STROKES = [
  { color: artworkColors.googleRed, path: 'M18.2 5.7 A8.85 8.85 0 0 0 4.1 8' },
  { color: artworkColors.googleYellow, path: 'M4.1 8 A8.85 8.85 0 0 0 4.1 16' },
  { color: artworkColors.googleGreen, path: 'M4.1 16 A8.85 8.85 0 0 0 17.7 18.8' },
  { color: artworkColors.googleBlue, path: 'M17.7 18.8 A8.85 8.85 0 0 0 20.85 12.1 H12' },
];

interface GoogleButtonProps {
  isBusy: boolean;
  isOnline: boolean;
  onPress: () => void;
}

export default function GoogleButton({ isBusy, isOnline, onPress }: GoogleButtonProps) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy || !isOnline}
      disabledHint={isOnline ? undefined : t('common.needsConnection')}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Svg width={22} height={22} viewBox="0 0 24 24" aria-hidden>
          {LOGO_STROKES.map(({ color, path }) => (
            <Path key={color} d={path} stroke={color} strokeWidth={4.2} fill="none" />
          ))}
        </Svg>
      )}
      <AppText variant="bodyStrong">{isBusy ? t('auth.signingIn') : t('auth.continueWithGoogle')}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
});
