import {useState} from 'react';
import {View} from 'react-native';
import {EmptyHistoryState} from '../../components/prices/EmptyHistoryState';
import {HistoryList} from '../../components/prices/HistoryList';
import {MedianCard} from '../../components/prices/MedianCard';
import {MonthPicker} from '../../components/prices/MonthPicker';
import {AppText} from '../../components/ui/AppText';
import {OfflineBar} from '../../components/ui/OfflineBar';
import {Screen} from '../../components/ui/Screen';
import {StackHeader} from '../../components/ui/StackHeader';
import {useComplexHistory} from '../../hooks/useComplexHistory';
import {useLanguage} from '../../hooks/useLanguage';
import type {RootScreenProps} from '../../navigation/navigation.types';
import {getDistrictName} from '../../utils/prices/districts';

export function ComplexScreen({route}: RootScreenProps<'Complex'>) {
  const {query, initialMonth} = route.params;
  const districtName = getDistrictName(query.districtCode, useLanguage());
  const [selectedMonth, setSelectedMonth] = useState(initialMonth);
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);
  const request = useComplexHistory(query);
  const {response, hasFailed, refresh} = request;
  const transactions = response?.data.items ?? [];

  const header = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText tone="muted" className="shrink px-1">
          {districtName} {query.neighborhood}
        </AppText>
        <MonthPicker
          selectedMonth={selectedMonth}
          onChange={setSelectedMonth}
          isOpen={isMonthPickerOpen}
          onOpenChange={setIsMonthPickerOpen}
        />
      </View>
      {response && hasFailed && (
        <OfflineBar lastUpdatedAt={response.receivedAt} />
      )}
      {response && transactions.length > 0 && (
        <MedianCard
          history={response.data}
          dealType={query.dealType}
          selectedMonth={selectedMonth}
        />
      )}
    </>
  );

  return (
    <Screen>
      <StackHeader title={query.complexName} />
      <HistoryList
        transactions={transactions}
        header={header}
        emptyState={<EmptyHistoryState request={request} />}
        onRefresh={refresh}
      />
    </Screen>
  );
}
