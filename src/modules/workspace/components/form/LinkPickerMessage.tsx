import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../../config/theme';
import { AppText, Banner, IconAvatar } from '../../../common/components';
import { useFormat } from '../../../common/hooks/useFormat';
import { NEARBY_RADIUS_METERS } from '../../hooks/useLinkCandidates';

interface LinkPickerMessageProps {
  instruction: string;
  rejectionMessage: string | null;
  hasNoCandidates: boolean;
}

export default function LinkPickerMessage({ instruction, rejectionMessage, hasNoCandidates }: LinkPickerMessageProps) {
  const { t } = useTranslation();
  const format = useFormat();

  if (hasNoCandidates) {
    return (
      <View style={[styles.message, styles.empty]}>
        <IconAvatar icon="travel-explore" />
        <AppText variant="bodyStrong" style={styles.centered}>
          {t('relations.picker.noneNearby', { distance: format.formatLength(NEARBY_RADIUS_METERS) })}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary} style={styles.centered}>
          {t('relations.picker.lookFurther')}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.message}>
      {rejectionMessage === null ? (
        <AppText variant="detail" color={colors.textSecondary}>
          {instruction}
        </AppText>
      ) : (
        <Banner tone="warning" icon="link-off" message={rejectionMessage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  empty: { height: '100%', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  centered: { textAlign: 'center' },
});
