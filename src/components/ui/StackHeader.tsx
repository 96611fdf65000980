import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface StackHeaderProps {
  title?: string;
  /** Trailing actions. */
  children?: ReactNode;
}

export function StackHeader({title, children}: StackHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center px-1.5 py-1">
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {title !== undefined && (
          <AppText
            role="heading"
            variant="cardTitle"
            tone="heading"
            numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
