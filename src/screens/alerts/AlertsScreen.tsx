import {useTranslation} from 'react-i18next';
import {AlertList} from '../../components/alerts/AlertList';
import {AlertListHeader} from '../../components/alerts/AlertListHeader';
import {FirstSyncState} from '../../components/announcements/FirstSyncState';
import {Screen} from '../../components/ui/Screen';
import {StackHeader} from '../../components/ui/StackHeader';
import {StateMessage} from '../../components/ui/StateMessage';
import type {RootScreenProps} from '../../navigation/navigation.types';
import {useAnnouncementStore} from '../../stores/announcement.store';

export function AlertsScreen({navigation}: RootScreenProps<'Alerts'>) {
  const {t} = useTranslation();
  const hasSynced = useAnnouncementStore(state => state.lastSyncedAt !== null);

  function openSettings() {
    navigation.popTo('Tabs', {screen: 'Settings'});
  }

  const emptyState = hasSynced ? (
    <StateMessage
      icon="bell-outline"
      title={t('alerts.empty.title')}
      description={t('alerts.empty.description')}
      action={{label: t('alerts.editPrefs'), onPress: openSettings}}
    />
  ) : (
    <FirstSyncState />
  );

  return (
    <Screen>
      <StackHeader title={t('alerts.title')} />
      <AlertList
        header={<AlertListHeader onEditPrefs={openSettings} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
