import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import {useIsLargeText} from './LargeTextContext';

interface SegmentProps {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly {value: Value; label: string; count?: number}[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

function Segment({label, count, isSelected, onPress}: SegmentProps) {
  const tone = isSelected ? 'heading' : 'muted';
  const widthClass = useIsLargeText() ? 'min-w-[50%]' : 'min-w-0';
  const backgroundClass = isSelected
    ? 'bg-surface dark:bg-background'
    : 'bg-surface-muted';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      hitSlop={{top: 6, bottom: 6}}
      onPress={onPress}
      className={`min-h-9 shrink grow items-center justify-center rounded-full py-1 active:opacity-70 ${widthClass} ${backgroundClass}`}>
      <AppText variant="label" tone={tone} className="text-center">
        {label}
        {count !== undefined && (
          <AppText variant="caption" tone={tone}>{` ${count}`}</AppText>
        )}
      </AppText>
    </Pressable>
  );
}

/** One row, or two columns with large text. */
export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  const wrapClass = useIsLargeText() ? 'flex-wrap' : 'flex-nowrap';
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={`flex-row rounded-card bg-surface-muted p-1 ${wrapClass}`}>
      {options.map(({value, label, count}) => (
        <Segment
          key={value}
          label={label}
          count={count}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
