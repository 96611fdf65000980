import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, type ListRenderItemInfo, View} from 'react-native';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import type {Transaction} from '../../types/price.types';
import {formatDate} from '../../utils/formatDate';
import {formatKrw} from '../../utils/formatNumber';
import {
  filterByMonth,
  getDealMonth,
  getKrwPerM2,
} from '../../utils/prices/transactions';
import {AppText} from '../ui/AppText';
import {CardRow} from '../ui/CardRow';
import {SectionHeader} from '../ui/SectionHeader';
import {TransactionSummary} from './TransactionSummary';

interface HistoryListProps {
  /** Newest first. */
  transactions: Transaction[];
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<void>;
}

function MonthHeader({month, dealCount}: {month: string; dealCount: number}) {
  const {t} = useTranslation();
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      tone="muted"
      className="mb-2 mt-4 px-1">
      {formatDate(month, 'yearMonth')} ·{' '}
      {t('prices.complex.dealCount', {count: dealCount})}
    </AppText>
  );
}

export function HistoryList({
  transactions,
  header,
  emptyState,
  onRefresh,
}: HistoryListProps) {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const hasTransactions = transactions.length > 0;

  function renderRow({item}: ListRenderItemInfo<Transaction>) {
    const month = getDealMonth(item);
    const monthItems = filterByMonth(transactions, month);
    const indexInMonth = monthItems.indexOf(item);
    return (
      <>
        {indexInMonth === 0 && (
          <MonthHeader month={month} dealCount={monthItems.length} />
        )}
        <CardRow
          isFirst={indexInMonth === 0}
          isLast={indexInMonth === monthItems.length - 1}>
          <View accessible testID="history-row">
            <TransactionSummary
              transaction={item}
              title={formatDate(item.dealDate, 'monthDayWeekday')}
              amountCaption={t('prices.complex.pricePerM2', {
                amount: formatKrw(getKrwPerM2(item)),
              })}
            />
          </View>
        </CardRow>
      </>
    );
  }

  return (
    <FlatList
      data={transactions}
      renderItem={renderRow}
      ListHeaderComponent={
        <View className="gap-3">
          {header}
          {hasTransactions && (
            <SectionHeader title={t('prices.complex.history')}>
              <AppText variant="caption" tone="muted">
                {t('prices.complex.historyPeriod')}
              </AppText>
            </SectionHeader>
          )}
        </View>
      }
      ListFooterComponent={
        hasTransactions ? (
          <AppText variant="caption" tone="muted" className="mt-3 px-1">
            {t('prices.complex.badgeNote')}
          </AppText>
        ) : null
      }
      ListEmptyComponent={<View className="mt-3">{emptyState}</View>}
      refreshControl={refreshControl}
      contentContainerClassName="px-5 pb-6"
    />
  );
}
