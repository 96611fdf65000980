import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAlerts} from '../../hooks/useAlerts';
import {useToday} from '../../hooks/useClock';
import {IconButton} from '../ui/IconButton';

export function AlertsButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useAlerts(useToday()).unread.length;
  return (
    <IconButton
      variant="muted"
      icon="bell-outline"
      label={
        unreadCount > 0
          ? t('alerts.buttonWithUnread', {count: unreadCount})
          : t('alerts.title')
      }
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
