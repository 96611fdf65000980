import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import {Divider} from './Divider';
import {Icon} from './Icon';

// Bounds the rows that one press mounts, because the parent is not virtualized.
const PAGE_SIZE = 30;

interface ExpandableRowsProps {
  initialCount: number;
  formatButtonLabel?: (count: number) => string;
  children: ReactElement[];
}

/** Shows the first rows, with dividers, and a button that reveals more. */
export function ExpandableRows({
  initialCount,
  formatButtonLabel,
  children,
}: ExpandableRowsProps) {
  const {t} = useTranslation();
  const [limit, setLimit] = useState(initialCount);
  // A single hidden row would take no more space than the button.
  const rows =
    children.length > limit + 1 ? children.slice(0, limit) : children;
  const count = Math.min(children.length - rows.length, PAGE_SIZE);

  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
      {count > 0 && (
        <Pressable
          role="button"
          onPress={() => setLimit(limit + PAGE_SIZE)}
          className="min-h-12 flex-row items-center justify-center gap-1 border-t border-border py-3 active:opacity-60">
          <AppText variant="label" tone="info" className="shrink text-center">
            {formatButtonLabel?.(count) ?? t('common.showMore', {count})}
          </AppText>
          <Icon name="chevron-down" size={18} color="info" />
        </Pressable>
      )}
    </View>
  );
}
