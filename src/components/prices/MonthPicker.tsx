import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/useClock';
import {formatDate} from '../../utils/formatDate';
import {listPriceMonths} from '../../utils/prices/priceMonths';
import {Chip} from '../ui/Chip';
import {ChipGrid} from '../ui/ChipGrid';
import {Sheet} from '../ui/Sheet';

interface MonthGridProps {
  selectedMonth: string;
  onChange: (month: string) => void;
}

interface MonthPickerProps extends MonthGridProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

function MonthGrid({selectedMonth, onChange}: MonthGridProps) {
  return (
    <ChipGrid maxColumnCount={3} labelWidth={79}>
      {listPriceMonths(useToday()).map(month => (
        <Chip
          key={month}
          isCompact
          role="radio"
          label={formatDate(month, 'yearMonth')}
          isSelected={month === selectedMonth}
          onPress={() => onChange(month)}
        />
      ))}
    </ChipGrid>
  );
}

export function MonthPicker({
  selectedMonth,
  onChange,
  isOpen,
  onOpenChange,
}: MonthPickerProps) {
  const {t} = useTranslation();
  const selection = formatDate(selectedMonth, 'yearMonth');

  function selectMonth(month: string) {
    onOpenChange(false);
    onChange(month);
  }

  return (
    <>
      <Chip
        role="button"
        label={selection}
        accessibilityLabel={t('prices.monthPicker.button', {selection})}
        trailingIcon="chevron-down"
        onPress={() => onOpenChange(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => onOpenChange(false)}
        title={t('prices.monthPicker.title')}>
        <MonthGrid selectedMonth={selectedMonth} onChange={selectMonth} />
      </Sheet>
    </>
  );
}
