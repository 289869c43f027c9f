import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../../config/theme';
import { useAppStore } from '../../../store/hooks';
import { Badge, Banner, Button, EmptyState } from '../../common/components';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import { showToast } from '../../common/toasts';
import type { LicenceRefusal } from '../types';

interface LicenceRefusedScreenProps {
  refusal: LicenceRefusal;
}

export default function LicenceRefusedScreen({ refusal }: LicenceRefusedScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const hasToken = useAppStore((state) => state.account !== null);
  const checkLicence = useAppStore((state) => state.checkLicence);
  const signOut = useAppStore((state) => state.signOut);
  const [isChecking, setIsChecking] = useState(false);

  async function handleCheckAgain() {
    setIsChecking(true);
    await checkLicence().catch((error: unknown) => showToast('error', getErrorMessage(error)));
    setIsChecking(false);
  }

  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.xxl }]}
    >
      <EmptyState icon="lock" tone="warning" title={t('auth.licenceRefused')}>
        <Badge tone="neutral" icon="person" label={refusal.email} />
      </EmptyState>
      {refusal.pendingCount > 0 && (
        <Banner tone="info" icon="cloud-upload" message={t('auth.pendingKept', { count: refusal.pendingCount })} />
      )}
      {hasToken && (
        <Button
          variant="tonal"
          icon="refresh"
          label={t('auth.checkAgain')}
          isBusy={isChecking}
          onPress={handleCheckAgain}
        />
      )}
      <Button icon="logout" label={t('auth.signOut')} onPress={signOut} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xxl },
});
