import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../ui/SwitchRow';

interface QuietHoursRowProps {
  isOn: boolean;
  onChange: (changes: {quietHours: boolean}) => void;
}

export function QuietHoursRow({isOn, onChange}: QuietHoursRowProps) {
  const {t} = useTranslation();
  return (
    <SwitchRow
      icon="weather-night"
      title={t('settings.quietHours.title')}
      description={t('settings.quietHours.description')}
      isOn={isOn}
      onChange={quietHours => onChange({quietHours})}
    />
  );
}
