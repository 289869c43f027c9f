import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../config/theme';
import { Button, EmptyState } from '../modules/common/components';

interface CrashViewProps {
  onRestart: () => void;
}

export default function CrashView({ onRestart }: CrashViewProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.page}>
      <EmptyState icon="build" tone="warning" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button icon="refresh" label={t('common.crash.restart')} onPress={onRestart} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
