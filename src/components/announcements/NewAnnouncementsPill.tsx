import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {Button} from '../ui/Button';

interface NewAnnouncementsPillProps {
  count: number;
  onPress: () => void;
}

export function NewAnnouncementsPill({
  count,
  onPress,
}: NewAnnouncementsPillProps) {
  const {t} = useTranslation();
  return (
    <View
      aria-live="polite"
      className="absolute bottom-4 max-w-full self-center">
      <Animated.View entering={FadeIn}>
        <Button
          variant="accent"
          leadingIcon="bullhorn"
          label={t('announcements.newCount', {count})}
          onPress={onPress}
        />
      </Animated.View>
    </View>
  );
}
