import {Pressable, View} from 'react-native';
import {AppText} from './AppText';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly {value: Value; label: string}[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row flex-wrap rounded-card bg-surface-muted p-1">
      {options.map(({value, label}) => {
        const isSelected = value === selectedValue;
        const backgroundClass = isSelected
          ? 'bg-surface dark:bg-background'
          : 'bg-surface-muted';
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: 6, bottom: 6}}
            onPress={() => onChange(value)}
            className={`min-h-9 grow items-center justify-center rounded-full px-1 py-1 active:opacity-70 ${backgroundClass}`}>
            <AppText variant="label" tone={isSelected ? 'heading' : 'muted'}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
