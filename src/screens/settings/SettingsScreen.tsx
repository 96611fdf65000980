import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {version} from '../../../package.json';
import {DeliveryNotice} from '../../components/alerts/DeliveryNotice';
import {SavedPdfsRow} from '../../components/pdf/SavedPdfsRow';
import {AlertPrefsCard} from '../../components/settings/AlertPrefsCard';
import {LanguageRow} from '../../components/settings/LanguageRow';
import {AppText} from '../../components/ui/AppText';
import {Card} from '../../components/ui/Card';
import {ListRow} from '../../components/ui/ListRow';
import {Screen} from '../../components/ui/Screen';
import {ScreenScrollView} from '../../components/ui/ScreenScrollView';
import {TabHeader} from '../../components/ui/TabHeader';
import {useColors} from '../../hooks/useColors';
import {usePrefsStore} from '../../stores/prefs.store';

export function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const isSaving = usePrefsStore(state => state.syncStatus === 'sending');
  return (
    <Screen>
      <TabHeader title={t('settings.title')}>
        {isSaving && (
          <ActivityIndicator
            accessible
            aria-label={t('settings.saving')}
            color={colors.muted}
          />
        )}
      </TabHeader>
      <ScreenScrollView>
        <DeliveryNotice />
        <AlertPrefsCard />
        <Card variant="rows">
          <SavedPdfsRow />
          <LanguageRow />
        </Card>
        <Card variant="rows">
          <ListRow
            icon="information-outline"
            title={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon="cellphone"
            title={t('settings.version')}
            trailing={<AppText tone="muted">{version}</AppText>}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
