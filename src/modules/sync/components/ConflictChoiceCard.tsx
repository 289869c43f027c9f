import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, tones, TOUCH_TARGET } from '../../../config/theme';
import type { ConflictSide } from '../../../types/domain';
import { AppText, Badge, Card, RadioIcon, Touchable } from '../../common/components';

const SIDES: ConflictSide[] = ['mine', 'server'];

interface ConflictChoiceCardProps {
  label: string;
  values: Record<ConflictSide, string>;
  isChangedByBoth: boolean;
  /** Null only compares the values, for a conflict that is settled as a whole. */
  selectedSide: ConflictSide | null;
  onSelect: (side: ConflictSide) => void;
  /** Shown between the label and the values. */
  children?: ReactNode;
}

export default function ConflictChoiceCard({
  label,
  values,
  isChangedByBoth,
  selectedSide,
  onSelect,
  children,
}: ConflictChoiceCardProps) {
  const { t } = useTranslation();

  function renderSide(side: ConflictSide) {
    const sideLabel = t(`conflicts.side.${side}`);
    const isSelected = side === selectedSide;
    const texts = (
      <View style={styles.texts}>
        <AppText variant="caption" color={colors.textSecondary}>
          {sideLabel}
        </AppText>
        <AppText variant="bodyStrong">{values[side]}</AppText>
      </View>
    );

    if (selectedSide === null)
      return (
        <View key={side} style={[styles.side, styles.readOnlySide]}>
          {texts}
        </View>
      );
    return (
      <Touchable
        key={side}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${sideLabel}: ${values[side]}`}
        onPress={() => onSelect(side)}
        style={[styles.side, isSelected && styles.selectedSide]}
      >
        <RadioIcon isSelected={isSelected} size={20} />
        {texts}
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="label" style={styles.texts}>
          {label}
        </AppText>
        {isChangedByBoth && <Badge tone="warning" icon="call-split" label={t('conflicts.changedByBoth')} />}
      </View>
      {children}
      <View role="radiogroup" aria-label={label} style={styles.sides}>
        {SIDES.map(renderSide)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The sides stack when their values do not fit beside each other.
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  side: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '45%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.border,
  },
  readOnlySide: { borderColor: colors.control, backgroundColor: colors.control },
  selectedSide: { borderColor: colors.accent, backgroundColor: tones.info.background },
  texts: { flexGrow: 1, flexShrink: 1 },
});
