import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '../components/ui/Screen';
import {ScreenScrollView} from '../components/ui/ScreenScrollView';
import {StateMessage} from '../components/ui/StateMessage';

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <View className="grow justify-center">
          <StateMessage
            icon="alert-circle-outline"
            title={t('common.crash.title')}
            description={t('common.crash.description')}
            action={{
              label: t('common.crash.restart'),
              onPress: resetErrorBoundary,
            }}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
