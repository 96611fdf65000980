import {Pressable} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

export function TextLink({label, onPress}: TextLinkProps) {
  return (
    <Pressable
      role="link"
      hitSlop={10}
      onPress={() => onPress()}
      className="min-h-7 max-w-full flex-row items-center active:opacity-60">
      <AppText variant="caption" tone="muted" className="shrink">
        {label}
      </AppText>
      <Icon name="chevron-right" size={16} color="muted" />
    </Pressable>
  );
}
