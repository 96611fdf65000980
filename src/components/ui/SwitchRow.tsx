import {View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {ListRow, type ListRowProps} from './ListRow';

const THUMB_OFFSET = 20;
const TRANSITION_DURATION_MS = 150;

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function SwitchIndicator({isOn}: {isOn: boolean}) {
  const isMotionReduced = useReducedMotion();
  const trackClass = isOn ? 'bg-success' : 'bg-control-off';
  const thumbStyle = {
    transform: [{translateX: isOn ? THUMB_OFFSET : 0}],
    transitionProperty: 'transform' as const,
    transitionDuration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
  };
  return (
    <View className={`w-[50px] flex-row rounded-full p-[3px] ${trackClass}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-surface" />
      </Animated.View>
    </View>
  );
}

/** The whole row is the switch, which gives it one large touch target and one spoken label. */
export function SwitchRow({isOn, onChange, ...rowProps}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}
