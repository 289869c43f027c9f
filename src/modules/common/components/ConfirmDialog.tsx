import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { colors, radius, spacing } from '../../../config/theme';
import AppText from './AppText';
import Button from './Button';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question with two answers, open while it is mounted. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color={colors.textSecondary}>{message}</AppText>
          <View style={styles.actions}>
            <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
            <Button variant="neutral" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
