import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AMOUNT_FIELDS} from '../../constants/amountFields';
import type {UnitPrice} from '../../types/announcement.types';
import {formatKrw} from '../../utils/formatNumber';
import {AppText} from '../ui/AppText';

function Amount({label, amountKrw}: {label: string; amountKrw: number}) {
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="bodyStrong" tone="heading">{`${formatKrw(
        amountKrw,
      )}~`}</AppText>
    </View>
  );
}

export function LowestPriceRow({price}: {price: UnitPrice}) {
  const {t} = useTranslation();
  return (
    <View className="mt-3 flex-row flex-wrap justify-between gap-x-4 border-t border-border pt-3">
      {AMOUNT_FIELDS.map(
        field =>
          price[field] !== null && (
            <Amount
              key={field}
              label={t(`announcements.amounts.${field}`)}
              amountKrw={price[field]}
            />
          ),
      )}
    </View>
  );
}
