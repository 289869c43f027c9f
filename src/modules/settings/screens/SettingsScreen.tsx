import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/theme';
import { useAccountQuery } from '../../../store/hooks';
import type { TabScreenProps } from '../../../types/navigation';
import LanguageToggle from '../../auth/components/LanguageToggle';
import { Card, IconAvatar, ListRow, Screen, SectionTitle } from '../../common/components';
import AccountCard from '../components/AccountCard';
import GpsThresholdCard from '../components/GpsThresholdCard';
import OfflineDataCard from '../components/OfflineDataCard';
import SignOutCard from '../components/SignOutCard';

export default function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const projects = useAccountQuery(['projects'], (services) => services.projects.list()).data;
  const downloadedProjects = projects?.filter((project) => project.downloaded);

  return (
    <Screen title={t('common.tabs.settings')}>
      <AccountCard />
      <SectionTitle title={t('settings.language')} />
      <LanguageToggle />
      <SectionTitle title={t('settings.gpsThreshold')} />
      <GpsThresholdCard />
      <SectionTitle title={t('settings.offlineData')} />
      {downloadedProjects?.map((project) => (
        <OfflineDataCard
          key={project.id}
          project={project}
          onChangeMapDetail={() => navigation.navigate('Download', { projectId: project.id })}
        />
      ))}
      {downloadedProjects?.length === 0 && (
        <Card>
          <ListRow
            leading={<IconAvatar icon="cloud-queue" color={colors.textSecondary} />}
            title={t('settings.noOfflineData')}
            subtitle={t('settings.noOfflineDataHint')}
          />
        </Card>
      )}
      <SignOutCard />
    </Screen>
  );
}
