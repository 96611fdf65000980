import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {useIsLargeText} from './LargeTextContext';

interface StateMessageProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: {label: string; onPress: () => void};
  /** A secondary action. */
  children?: ReactNode;
}

/** An empty, error or offline state, with the user's next step. */
export function StateMessage({
  icon,
  title,
  description,
  action,
  children,
}: StateMessageProps) {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`items-center ${isLargeText ? 'px-0 py-4' : 'px-2 py-12'}`}>
      <View
        className={`mb-5 items-center justify-center rounded-full bg-surface-muted ${
          isLargeText ? 'h-16 w-16' : 'h-24 w-24'
        }`}>
        <Icon name={icon} size={isLargeText ? 32 : 46} />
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
      {action && (
        <Button
          {...action}
          className={`mt-6 ${isLargeText ? 'min-w-full' : 'min-w-32'}`}
        />
      )}
      {children}
    </View>
  );
}
