import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadows, spacing } from '../../../config/theme';
import { useBackButton } from '../hooks/useBackButton';
import AppText from './AppText';
import IconButton from './IconButton';

const MAX_HEIGHT_RATIO = 0.85;

interface SheetFrameProps {
  children: ReactNode;
  onClose: () => void;
  /** Adds a header with a close button. */
  title?: string;
  /** False leaves the map behind the sheet bright and usable. */
  hasBackdrop?: boolean;
  /** Heights such as `['55%', '90%']`. Without them the sheet fits its content. */
  snapPoints?: (string | number)[];
  testID?: string;
}

/** A scrollable bottom sheet, open while it is mounted. */
export default function SheetFrame({
  children,
  onClose,
  title,
  hasBackdrop = true,
  snapPoints,
  testID,
}: SheetFrameProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useBackButton(true, onClose);

  return (
    <BottomSheet
      // The default makes the sheet a single element on iOS, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      enablePanDownToClose
      enableDynamicSizing={!snapPoints}
      snapPoints={snapPoints}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      topInset={insets.top}
      onClose={onClose}
      backdropComponent={hasBackdrop ? Backdrop : undefined}
      // Screen readers would announce the default background and handle as sliders, in English.
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View testID={testID} style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          {title !== undefined && (
            <View style={styles.header}>
              <AppText variant="subtitle" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" color={colors.textSecondary} label={t('common.close')} onPress={onClose} />
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.4} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: { pointerEvents: 'none', borderRadius: radius.sheet, backgroundColor: colors.card, ...shadows.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.disabled,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
});
