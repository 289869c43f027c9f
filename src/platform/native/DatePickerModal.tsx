import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';

import { colors, radius, spacing, TOUCH_TARGET } from '../../config/theme';

interface DatePickerModalProps {
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

export default function DatePickerModal({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: DatePickerModalProps) {
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.card}>
          {children}
          <View style={styles.actions}>
            <Button contentStyle={styles.button} onPress={onCancel}>
              {cancelLabel}
            </Button>
            <Button contentStyle={styles.button} onPress={onConfirm}>
              {confirmLabel}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop },
  card: { padding: spacing.md, borderRadius: radius.sheet, backgroundColor: colors.card },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  button: { minHeight: TOUCH_TARGET },
});
