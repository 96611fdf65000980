import Svg, {Circle, Path, Rect} from 'react-native-svg';

/** The brand mark. Its colors are the same in both themes. */
export function Logo({size}: {size: number}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Rect width={120} height={120} rx={28} fill="#122A47" />
      <Path
        d="M26 99 60 75 94 99"
        fill="none"
        stroke="#D1A14E"
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M49 58 15 35 20 28 55 47Z" fill="#4FB8AE" />
      <Path
        d="M42 49Q60 47 66 33A12 12 0 0 1 89 37Q89 68 62 68Q48 67 42 49Z"
        fill="#FFFFFF"
      />
      <Path d="M46 50Q62 49 72 43Q75 60 59 60Q51 59 46 50Z" fill="#1F4F8F" />
      <Path d="M88 32 99 37 88 41Z" fill="#D1A14E" />
      <Circle cx={80} cy={35} r={2.4} fill="#122A47" />
    </Svg>
  );
}
