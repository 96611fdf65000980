import {View} from 'react-native';
import {AppText} from './AppText';

interface RowTextProps {
  title: string;
  description?: string;
}

export function RowText({title, description}: RowTextProps) {
  return (
    <View className="flex-1">
      <AppText variant="bodyStrong" tone="heading">
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="caption" tone="muted">
          {description}
        </AppText>
      )}
    </View>
  );
}
