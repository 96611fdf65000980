import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import type {
  HouseholdLimits,
  IncomeLimit,
  Program,
} from '../../types/guide.types';
import {formatExactKrw} from '../../utils/formatNumber';
import {AppText} from '../ui/AppText';
import {Divider} from '../ui/Divider';
import {useIsLargeText} from '../ui/LargeTextContext';

interface IncomeRowProps {
  label: string;
  limit: IncomeLimit;
  tableName: string;
}

function IncomeRow({label, limit, tableName}: IncomeRowProps) {
  const {t} = useTranslation();
  // With large text the amount is wider than the card. It then wraps after 만, not between digits.
  const amount = formatExactKrw(limit.monthlyKrw).replace(/\s/, ' ');
  return (
    <View accessible>
      <AppText variant="captionStrong" tone="muted">
        {label}
      </AppText>
      <AppText variant="section" tone="heading">
        {t('guide.limits.maximum', {amount})}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t('guide.limits.incomeBasis', {tableName, percent: limit.percent})}
      </AppText>
    </View>
  );
}

function AssetRow({label, value}: {label: string; value: string}) {
  const layoutClasses = useIsLargeText()
    ? 'flex-col flex-nowrap'
    : 'flex-row flex-wrap';
  return (
    <View accessible className={`justify-between gap-x-3 ${layoutClasses}`}>
      <AppText tone="muted">{label}</AppText>
      <AppText variant="bodyStrong" tone="heading" className="shrink">
        {value}
      </AppText>
    </View>
  );
}

interface ProgramLimitsProps {
  program: Program;
  limits: HouseholdLimits;
}

export function ProgramLimits({program, limits}: ProgramLimitsProps) {
  const {t} = useTranslation();
  const tableName = program.incomeTableName[useLanguage()];

  function formatMaximum(amountKrw: number) {
    return t('guide.limits.maximum', {amount: formatExactKrw(amountKrw)});
  }

  function formatCarLimit() {
    if (limits.carKrw !== null) {
      return formatMaximum(limits.carKrw);
    }
    return program.carRule === 'prohibited'
      ? t('guide.limits.carProhibited')
      : t('guide.limits.carInAssets');
  }

  return (
    <>
      <IncomeRow
        label={t('guide.limits.income')}
        limit={limits.income}
        tableName={tableName}
      />
      {limits.dualIncome && (
        <IncomeRow
          label={t('guide.limits.dualIncome')}
          limit={limits.dualIncome}
          tableName={tableName}
        />
      )}
      <Divider />
      <View className="gap-1.5">
        <AssetRow
          label={
            program.isRealEstateOnly
              ? t('guide.limits.realEstate')
              : t('guide.limits.totalAssets')
          }
          value={formatMaximum(limits.assetsKrw)}
        />
        <AssetRow label={t('guide.limits.car')} value={formatCarLimit()} />
      </View>
    </>
  );
}
