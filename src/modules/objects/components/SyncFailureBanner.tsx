import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, tones } from '../../../config/theme';
import type { SyncFailure } from '../../../types/domain';
import { AppText, Banner, Icon, Touchable } from '../../common/components';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';

interface SyncFailureBannerProps {
  failure: SyncFailure;
}

/** Why an object was not synced, with the technical reason on request. */
export default function SyncFailureBanner({ failure }: SyncFailureBannerProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isExpanded, setIsExpanded] = useState(false);
  const { color } = tones.error;

  return (
    <Banner tone="error" icon="error" title={t('objects.syncFailure.title')} message={getErrorMessage(failure)}>
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={14}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="label" color={color}>
          {t('objects.syncFailure.details')}
        </AppText>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={20} color={color} />
      </Touchable>
      {isExpanded && (
        <AppText variant="caption" color={color} selectable>
          {failure.message}
        </AppText>
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.xs },
});
