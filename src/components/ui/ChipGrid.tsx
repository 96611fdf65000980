import {Children, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useFontScale} from './LargeTextContext';

// Totals of both sides: the screen's padding around the grid, and the padding around a label.
const GRID_MARGIN = 32;
const LABEL_MARGIN = 20;

interface ChipGridProps {
  maxColumnCount: number;
  /** The width of the longest label at the default text size. */
  labelWidth: number;
  children: ReactNode;
}

/** Equal columns: as many as fit the screen at the current text size. */
export function ChipGrid({
  maxColumnCount,
  labelWidth,
  children,
}: ChipGridProps) {
  const gridWidth = useWindowDimensions().width - GRID_MARGIN;
  const minCellWidth = labelWidth * useFontScale() + LABEL_MARGIN;
  const fittingCount = Math.max(1, Math.floor(gridWidth / minCellWidth));
  const columnCount = Math.min(fittingCount, maxColumnCount);
  // Rounded down, because a sum above 100% would wrap the last column.
  const columnPercent = Math.floor(1000 / columnCount) / 10;

  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(
        children,
        chip =>
          chip && (
            <View className="p-1" style={{width: `${columnPercent}%`}}>
              {chip}
            </View>
          ),
      )}
    </View>
  );
}
