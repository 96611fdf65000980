import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Divider} from './Divider';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A `FlatList` row. Consecutive rows look like one `DividedCard`. */
export function CardRow({isFirst, isLast, children}: CardRowProps) {
  const topClasses = isFirst ? 'rounded-t-card border-t pt-1.5' : '';
  const bottomClasses = isLast ? 'rounded-b-card border-b pb-1.5' : '';
  return (
    <View
      className={`border-x border-border bg-surface px-[18px] ${topClasses} ${bottomClasses}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
