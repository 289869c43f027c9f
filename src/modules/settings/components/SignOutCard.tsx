import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, tones } from '../../../config/theme';
import { useAppStore } from '../../../store/hooks';
import { AppText, Card, ConfirmDialog, Icon } from '../../common/components';
import { usePendingCounts } from '../../common/hooks/usePendingCounts';

export default function SignOutCard() {
  const { t } = useTranslation();
  const signOut = useAppStore((state) => state.signOut);
  const pendingCount = usePendingCounts()?.total ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Card onPress={() => setIsConfirming(true)} style={styles.card}>
        <Icon name="logout" color={tones.error.color} />
        <AppText variant="bodyStrong" color={tones.error.color}>
          {t('auth.signOut')}
        </AppText>
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={
            pendingCount > 0 ? t('settings.signOutPending', { count: pendingCount }) : t('settings.signOutMessage')
          }
          confirmLabel={t('auth.signOut')}
          isDestructive
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs },
});
