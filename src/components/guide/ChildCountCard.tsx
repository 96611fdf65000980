import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../hooks/useLanguage';
import type {Guide, Household} from '../../types/guide.types';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {SegmentedControl} from '../ui/SegmentedControl';

/** The index is the child count. */
const CHILD_COUNT_KEYS = ['none', 'one', 'twoOrMore'] as const;

interface ChildCountCardProps {
  household: Household;
  hint: Guide['childCountHint'];
  onChange: (childCount: number) => void;
}

export function ChildCountCard({
  household,
  hint,
  onChange,
}: ChildCountCardProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const options = CHILD_COUNT_KEYS.slice(0, household.householdSize).map(
    (key, value) => ({value, label: t(`guide.limits.childCounts.${key}`)}),
  );
  return (
    <Card>
      <AppText variant="bodyStrong" tone="heading">
        {t('guide.limits.childCount')}
      </AppText>
      <AppText variant="caption" tone="muted" className="mb-3 mt-0.5">
        {hint[language]}
      </AppText>
      <SegmentedControl
        accessibilityLabel={t('guide.limits.childCount')}
        options={options}
        selectedValue={household.childCount}
        onChange={onChange}
      />
    </Card>
  );
}
