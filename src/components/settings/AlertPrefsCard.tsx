import {useTranslation} from 'react-i18next';
import {useAlertsSwitch} from '../../hooks/useAlertsSwitch';
import {updatePrefs, usePrefsStore} from '../../stores/prefs.store';
import {
  formatFollowedRegions,
  formatFollowedSupplyTypes,
} from '../../utils/alerts/formatFollowed';
import {RemindersSwitchRow} from '../reminders/RemindersSwitchRow';
import {Card} from '../ui/Card';
import {SwitchRow} from '../ui/SwitchRow';
import {RegionPicker, SupplyTypePicker} from './FollowedPickers';
import {FollowedRow} from './FollowedRow';
import {QuietHoursRow} from './QuietHoursRow';

export function AlertPrefsCard() {
  const {t} = useTranslation();
  const prefs = usePrefsStore();
  const {isEnabled, enableAlerts, disableAlerts} = useAlertsSwitch();
  return (
    <Card variant="rows">
      <SwitchRow
        icon="bell-ring-outline"
        title={t('settings.alerts')}
        isOn={isEnabled}
        onChange={isEnabled ? disableAlerts : enableAlerts}
      />
      <FollowedRow
        icon="map-marker-outline"
        title={t('settings.regions.title')}
        description={formatFollowedRegions(prefs.regions)}
        selection={prefs}>
        <RegionPicker selection={prefs} onChange={updatePrefs} />
      </FollowedRow>
      <FollowedRow
        icon="home-city-outline"
        title={t('settings.supplyTypes.title')}
        description={formatFollowedSupplyTypes(prefs.supplyTypes)}
        selection={prefs}>
        <SupplyTypePicker selection={prefs} onChange={updatePrefs} />
      </FollowedRow>
      <QuietHoursRow isOn={prefs.quietHours} onChange={updatePrefs} />
      <RemindersSwitchRow />
    </Card>
  );
}
