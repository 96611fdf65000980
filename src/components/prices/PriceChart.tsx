import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {useColors} from '../../hooks/useColors';
import type {MonthlyMedian} from '../../types/price.types';
import {formatDate} from '../../utils/formatDate';
import {
  formatKrw,
  formatNumber,
  KRW_PER_MANWON,
} from '../../utils/formatNumber';
import {
  type ChartLayout,
  layoutPriceChart,
} from '../../utils/prices/layoutPriceChart';
import {useIsLargeText} from '../ui/LargeTextContext';

// Each label is centered under three months and names the middle one.
const MONTHS_PER_LABEL = 3;

interface PriceChartProps {
  /** Oldest first. At least one has a value. */
  medians: MonthlyMedian[];
  selectedMonth: string;
}

function describeMedians(medians: MonthlyMedian[]): string {
  return medians
    .flatMap(({month, krwPerM2}) =>
      krwPerM2 === null
        ? []
        : `${formatDate(month, 'month')} ${formatKrw(krwPerM2)}`,
    )
    .join(', ');
}

/** The size is limited: four month labels and a four-digit price must fit a 320 px screen. */
function AxisLabel({text}: {text: string}) {
  const sizeClass = useIsLargeText() ? 'text-[18px]' : 'text-[13px]';
  return (
    <Text
      allowFontScaling={false}
      className={`font-regular text-muted ${sizeClass}`}>
      {text}
    </Text>
  );
}

function Plot({
  ticks,
  points,
  selectedMonth,
}: ChartLayout & {selectedMonth: string}) {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%">
      {ticks.map(({y}) => (
        <Line
          key={y}
          x1="0%"
          x2="100%"
          y1={`${y}%`}
          y2={`${y}%`}
          stroke={colors.border}
        />
      ))}
      {points.slice(1).map(({month, x, y, isAfterGap}, previousIndex) => (
        <Line
          key={month}
          x1={`${points[previousIndex].x}%`}
          y1={`${points[previousIndex].y}%`}
          x2={`${x}%`}
          y2={`${y}%`}
          stroke={colors.primary}
          strokeWidth={isAfterGap ? 1.5 : 2.5}
          strokeLinecap="round"
          strokeDasharray={isAfterGap ? [2, 5] : undefined}
        />
      ))}
      {points.map(({month, x, y}) => {
        const isSelected = month === selectedMonth;
        return (
          <Circle
            key={month}
            cx={`${x}%`}
            cy={`${y}%`}
            r={isSelected ? 7 : 3}
            fill={isSelected ? colors.accent : colors.primary}
            stroke={colors.surface}
            strokeWidth={isSelected ? 2 : 0}
          />
        );
      })}
    </Svg>
  );
}

/** The axis labels are outside the SVG, so that the plot adapts to their size. */
export function PriceChart({medians, selectedMonth}: PriceChartProps) {
  const {t} = useTranslation();
  const layout = layoutPriceChart(medians);
  const labeledMedians = medians.filter(
    (_, index) => index % MONTHS_PER_LABEL === 1,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('prices.complex.chartLabel', {
        values: describeMedians(medians),
      })}
      className="flex-row gap-2">
      <View className="h-40 items-end justify-around">
        {layout.ticks.map(({krwPerM2}) => (
          <AxisLabel
            key={krwPerM2}
            text={formatNumber(krwPerM2 / KRW_PER_MANWON)}
          />
        ))}
      </View>
      <View className="flex-1">
        <View className="h-40">
          <Plot {...layout} selectedMonth={selectedMonth} />
        </View>
        <View className="-mt-4 flex-row justify-around">
          {labeledMedians.map(({month}) => (
            <AxisLabel key={month} text={formatDate(month, 'month')} />
          ))}
        </View>
      </View>
    </View>
  );
}
