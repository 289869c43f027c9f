import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../../../config/theme';
import type { Address } from '../../../../services/api';
import { AppText, IconAvatar } from '../../../common/components';
import FloatingCard from '../map/FloatingCard';

interface AddressCardProps {
  address: Address;
  onClose: () => void;
}

export default function AddressCard({ address, onClose }: AddressCardProps) {
  const { t } = useTranslation();
  return (
    <FloatingCard testID="address-card" closeLabel={t('search.address.remove')} onClose={onClose}>
      <IconAvatar icon="place" color={colors.text} />
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.label}>
        {address.label}
      </AppText>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
