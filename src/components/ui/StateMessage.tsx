import {View} from 'react-native';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';

interface StateMessageProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: {label: string; onPress: () => void};
}

/** An empty, error or offline state, with the user's next step. */
export function StateMessage({
  icon,
  title,
  description,
  action,
}: StateMessageProps) {
  return (
    <View className="items-center px-2 py-12">
      <View className="mb-5 h-24 w-24 items-center justify-center rounded-full bg-surface-muted">
        <Icon name={icon} size={46} />
      </View>
      <AppText
        role="heading"
        variant="section"
        tone="heading"
        className="max-w-full text-center">
        {title}
      </AppText>
      {description !== undefined && (
        <AppText tone="muted" className="mt-2 max-w-full text-center">
          {description}
        </AppText>
      )}
      {action && <Button {...action} className="mt-6 min-w-32 max-w-full" />}
    </View>
  );
}
