import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {memo, type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, type ListRenderItemInfo, Pressable} from 'react-native';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import type {Transaction} from '../../types/price.types';
import {formatDate} from '../../utils/formatDate';
import {getComplexKey, getDealMonth} from '../../utils/prices/transactions';
import {CardRow} from '../ui/CardRow';
import {KEYBOARD_SCROLL_PROPS} from '../ui/ScreenScrollView';
import {TransactionSummary} from './TransactionSummary';

interface ComplexListProps {
  /** The latest transaction of each complex. */
  rows: Transaction[];
  header: ReactElement;
  footer: ReactElement | null;
  emptyState: ReactElement;
  onRefresh: () => Promise<void>;
}

function ComplexRow({transaction}: {transaction: Transaction}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {districtCode, dealType, neighborhood, complexName} = transaction;

  function openComplex() {
    navigation.navigate('Complex', {
      query: {districtCode, dealType, neighborhood, complexName},
      initialMonth: getDealMonth(transaction),
    });
  }

  return (
    <Pressable
      role="button"
      testID="complex-row"
      accessibilityHint={t('prices.openComplexHint')}
      onPress={openComplex}
      className="active:opacity-60">
      <TransactionSummary
        transaction={transaction}
        title={complexName}
        titleCaption={neighborhood}
        amountCaption={formatDate(transaction.dealDate, 'monthDayWeekday')}
      />
    </Pressable>
  );
}

const MemoizedComplexRow = memo(ComplexRow);

export function ComplexList({
  rows,
  header,
  footer,
  emptyState,
  onRefresh,
}: ComplexListProps) {
  const listRef = useRef<FlatList<Transaction>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  useScrollToTop(listRef);

  function renderRow({item, index}: ListRenderItemInfo<Transaction>) {
    return (
      <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
        <MemoizedComplexRow transaction={item} />
      </CardRow>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={getComplexKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={rows.length > 0 ? footer : null}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      contentContainerClassName="px-5 pb-6"
      {...KEYBOARD_SCROLL_PROPS}
    />
  );
}
