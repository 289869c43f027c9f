import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../../config/theme';
import { useAccount } from '../../../store/hooks';
import { getLastLicensedDate } from '../../auth/utils/licence';
import { AppText, Card, Divider, InitialsAvatar, ListRow } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';

export default function AccountCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useAccount();
  const role = t(`settings.role.${user.role}`);
  const licence = t('settings.licenceUntil', { date: format.formatDate(getLastLicensedDate(user.licenceValidUntil)) });

  return (
    <Card>
      <ListRow leading={<InitialsAvatar name={user.displayName} />} title={user.displayName} subtitle={role} />
      <Divider />
      <View>
        <AppText variant="detail" color={colors.textSecondary}>
          {user.email}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {licence}
        </AppText>
      </View>
    </Card>
  );
}
