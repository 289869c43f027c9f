import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import { Screen, SearchField } from '../../common/components';
import { useBackButton } from '../../common/hooks/useBackButton';

const MAX_TEXT_LENGTH = 100;

interface SearchOverlayProps {
  title: string;
  subtitle?: string;
  fieldLabel: string;
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
  /** Shown under the field. */
  filters?: ReactNode;
  /** The results, which scroll by themselves. */
  children: ReactNode;
}

/** A search page that covers the map, which stays mounted to show the result. */
export default function SearchOverlay({
  title,
  subtitle,
  fieldLabel,
  text,
  onChangeText,
  onClose,
  filters,
  children,
}: SearchOverlayProps) {
  useBackButton(true, onClose);

  return (
    <View testID="search-overlay" style={StyleSheet.absoluteFill}>
      <Screen title={title} subtitle={subtitle} onBack={onClose} isScrollable={false}>
        <View style={styles.controls}>
          <View style={[styles.field, !filters && styles.onlyField]}>
            <SearchField
              autoFocus
              label={fieldLabel}
              maxLength={MAX_TEXT_LENGTH}
              value={text}
              onChangeText={onChangeText}
            />
          </View>
          {filters}
        </View>
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin covers the header's bottom border, so that both read as one bar.
  controls: { marginTop: -1, borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  field: { paddingHorizontal: spacing.lg },
  onlyField: { paddingBottom: spacing.md },
});
