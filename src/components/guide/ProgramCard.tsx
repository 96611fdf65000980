import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import type {Household, Program} from '../../types/guide.types';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {ProgramLimits} from './ProgramLimits';

interface ProgramCardProps {
  program: Program;
  household: Household;
}

export function ProgramCard({program, household}: ProgramCardProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const sizes = program.limits.map(row => row.householdSize);
  const limits = program.limits.find(
    row =>
      row.householdSize === household.householdSize &&
      row.childCount === household.childCount,
  );
  return (
    <Card testID={`program-${program.id}`} className="gap-3">
      <View className="gap-0.5">
        <AppText
          role="heading"
          variant="cardTitle"
          tone={limits ? 'info' : 'muted'}>
          {program.name[language]}
        </AppText>
        {!limits && (
          <AppText variant="caption" tone="muted">
            {t('guide.limits.applicableSizes', {
              min: Math.min(...sizes),
              max: Math.max(...sizes),
            })}
          </AppText>
        )}
      </View>
      {limits && <ProgramLimits program={program} limits={limits} />}
      {program.note && (
        <View className="rounded-md bg-background px-3.5 py-2.5">
          <AppText variant="caption" tone="muted">
            {program.note[language]}
          </AppText>
        </View>
      )}
    </Card>
  );
}
