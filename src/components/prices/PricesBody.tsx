import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDebouncedSearchText} from '../../hooks/useDebouncedSearchText';
import {useMonthlyPrices} from '../../hooks/useMonthlyPrices';
import type {DealType} from '../../types/price.types';
import {OfflineBar} from '../ui/OfflineBar';
import {SearchField} from '../ui/SearchField';
import {SegmentedControl} from '../ui/SegmentedControl';
import {ComplexList} from './ComplexList';
import {DistrictPicker} from './DistrictPicker';
import {EmptyPricesState} from './EmptyPricesState';
import {MonthPicker} from './MonthPicker';
import {ProvisionalNote, SourceNote} from './PriceNotes';

const DEAL_TYPES: DealType[] = ['sale', 'jeonse'];

interface PricesBodyProps {
  districtCode: string;
  onChangeDistrict: (districtCode: string) => void;
  initialDealType: DealType;
  /** Shown above the search field and the list. */
  children?: ReactNode;
}

export function PricesBody({
  districtCode,
  onChangeDistrict,
  initialDealType,
  children,
}: PricesBodyProps) {
  const {t} = useTranslation();
  const [dealType, setDealType] = useState(initialDealType);
  const [pickedMonth, setPickedMonth] = useState<string | null>(null);
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const {request, rows, month} = useMonthlyPrices({
    districtCode,
    dealType,
    pickedMonth,
    searchText: useDebouncedSearchText(searchText),
  });
  const {response, hasFailed, refresh} = request;

  const header = (
    <View className="mb-3 gap-3">
      <View className="flex-row flex-wrap gap-2">
        <DistrictPicker
          districtCode={districtCode}
          onChange={onChangeDistrict}
        />
        <MonthPicker
          selectedMonth={month}
          onChange={setPickedMonth}
          isOpen={isMonthPickerOpen}
          onOpenChange={setIsMonthPickerOpen}
        />
      </View>
      <SegmentedControl
        accessibilityLabel={t('prices.dealType')}
        options={DEAL_TYPES.map(value => ({
          value,
          label: t(`prices.dealTypes.${value}`),
        }))}
        selectedValue={dealType}
        onChange={setDealType}
      />
      {children}
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('prices.searchPlaceholder')}
      />
      {response && hasFailed && (
        <OfflineBar lastUpdatedAt={response.receivedAt} />
      )}
      {response?.data.isProvisional && <ProvisionalNote />}
    </View>
  );

  return (
    <ComplexList
      rows={rows}
      onRefresh={refresh}
      header={header}
      footer={
        response && (
          <SourceNote fetchedAt={response.data.fetchedAt} dealType={dealType} />
        )
      }
      emptyState={
        <EmptyPricesState
          request={request}
          onChooseMonth={() => setIsMonthPickerOpen(true)}
          onClearSearch={() => setSearchText('')}
        />
      }
    />
  );
}
