import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../config/theme';
import Logo from '../modules/auth/components/Logo';

/** Continues the splash screen while the session is restored. */
export default function StartupView() {
  const { t } = useTranslation();

  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      <Logo size={160} />
      <ActivityIndicator color={colors.onAccent} aria-label={t('common.loading')} style={styles.spinner} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
  spinner: { position: 'absolute', bottom: 3 * spacing.xxxl },
});
