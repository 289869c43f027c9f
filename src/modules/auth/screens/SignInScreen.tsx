import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../../config/theme';
import { useAppStore } from '../../../store/hooks';
import { AppText, Banner } from '../../common/components';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import LanguageToggle from '../components/LanguageToggle';
import GoogleButton from '../components/GoogleButton';
import Logo from '../components/Logo';
import SignInBackground from '../components/SignInBackground';

type Attempt = { status: 'idle' | 'busy' | 'cancelled' } | { status: 'failed'; error: unknown };

interface SignInScreenProps {
  isSessionExpired: boolean;
}

export default function SignInScreen({ isSessionExpired }: SignInScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const isOnline = useAppStore((state) => state.isOnline);
  const signIn = useAppStore((state) => state.signIn);
  const [attempt, setAttempt] = useState<Attempt>({ status: 'idle' });

  async function handleSignIn() {
    setAttempt({ status: 'busy' });
    try {
      setAttempt({ status: (await signIn()) === 'cancelled' ? 'cancelled' : 'idle' });
    } catch (error) {
      setAttempt({ status: 'failed', error });
    }
  }

  function renderNotice() {
    if (!isOnline) return <Banner tone="warning" icon="cloud-off" message={t('auth.offline')} />;
    if (attempt.status === 'failed') {
      return <Banner tone="error" icon="error" title={t('auth.failed')} message={getErrorMessage(attempt.error)} />;
    }
    if (attempt.status === 'cancelled') return <Banner tone="neutral" icon="info" message={t('auth.cancelled')} />;
    if (isSessionExpired) return <Banner tone="info" icon="lock-clock" message={t('auth.sessionExpired')} />;
    return null;
  }

  return (
    <View style={styles.page}>
      <SignInBackground />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.xxl },
        ]}
      >
        <View style={styles.languageToggle}>
          <LanguageToggle isAbbreviated />
        </View>
        <View style={styles.brand}>
          <Logo size={88} />
          <AppText variant="display" role="heading">
            Caposaldo
          </AppText>
          <AppText color={colors.textSecondary} style={styles.centered}>
            {t('auth.tagline')}
          </AppText>
        </View>
        {renderNotice()}
        <GoogleButton isBusy={attempt.status === 'busy'} isOnline={isOnline} onPress={handleSignIn} />
        <AppText variant="detail" color={colors.textSecondary} style={styles.centered}>
          {t('auth.accountHint')}
        </AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xxl },
  languageToggle: { alignSelf: 'flex-end', width: 112, marginRight: -spacing.sm },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, paddingTop: spacing.xxxl },
  centered: { textAlign: 'center' },
});
