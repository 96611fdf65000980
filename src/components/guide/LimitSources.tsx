import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import type {LimitSource} from '../../types/guide.types';
import {formatDate} from '../../utils/formatDate';
import {AppText} from '../ui/AppText';
import {DividedCard} from '../ui/DividedCard';
import {SectionHeader} from '../ui/SectionHeader';

export function LimitSources({sources}: {sources: LimitSource[]}) {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <>
      <SectionHeader title={t('guide.limits.sources')} />
      <DividedCard>
        {sources.map(({name, effectiveFrom, source}) => (
          <View key={name.ko} accessible className="gap-0.5 py-3">
            <AppText variant="bodyStrong" tone="heading">
              {name[language]}
            </AppText>
            <AppText variant="caption">
              {t('guide.limits.effectiveFrom', {
                date: formatDate(effectiveFrom, 'fullDate'),
              })}
            </AppText>
            <AppText variant="caption" tone="muted">
              {source[language]}
            </AppText>
          </View>
        ))}
      </DividedCard>
    </>
  );
}
