import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAlertsSwitch} from '../../hooks/useAlertsSwitch';
import {useAnnouncementStore} from '../../stores/announcement.store';
import {usePrefsStore} from '../../stores/prefs.store';
import {
  formatFollowedRegions,
  formatFollowedSupplyTypes,
} from '../../utils/alerts/formatFollowed';
import {Card} from '../ui/Card';
import {ListRow} from '../ui/ListRow';
import {NoticeBar} from '../ui/NoticeBar';
import {OfflineBar} from '../ui/OfflineBar';
import {DeliveryNotice} from './DeliveryNotice';

function DisabledNotice() {
  const {t} = useTranslation();
  const {isEnabled, enableAlerts} = useAlertsSwitch();
  return (
    !isEnabled && (
      <NoticeBar
        tone="info"
        icon="bell-off-outline"
        message={t('alerts.disabled')}
        onPress={enableAlerts}
      />
    )
  );
}

export function AlertListHeader({onEditPrefs}: {onEditPrefs: () => void}) {
  const {t} = useTranslation();
  const {regions, supplyTypes} = usePrefsStore();
  const {hasSyncFailed, lastSyncedAt} = useAnnouncementStore();
  return (
    <View className="gap-3">
      {hasSyncFailed && lastSyncedAt !== null && (
        <OfflineBar lastUpdatedAt={lastSyncedAt} />
      )}
      <DeliveryNotice fallback={<DisabledNotice />} />
      <Card variant="rows">
        <ListRow
          icon="tune-variant"
          title={formatFollowedRegions(regions)}
          description={formatFollowedSupplyTypes(supplyTypes)}
          accessibilityHint={t('alerts.editPrefs')}
          onPress={onEditPrefs}
        />
      </Card>
    </View>
  );
}
