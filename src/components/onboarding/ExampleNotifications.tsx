import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SUPPLY_TYPES} from '../../constants/supplyTypes';
import {useLanguage} from '../../hooks/useLanguage';
import type {FollowedSelection} from '../../types/prefs.types';
import {getRegionName, REGIONS} from '../../utils/regions';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {useIsLargeText} from '../ui/LargeTextContext';
import {Logo} from '../ui/Logo';
import {RowText} from '../ui/RowText';

/** Shows what a push for the user's first picks, and a reminder, look like. */
export function ExampleNotifications({
  selection,
}: {
  selection: FollowedSelection;
}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const [regionCode = REGIONS[0].code] = selection.regions;
  const [supplyType = SUPPLY_TYPES[0]] = selection.supplyTypes;
  const examples = [
    {
      title: t('onboarding.examples.pushTitle', {
        region: getRegionName(regionCode, useLanguage()),
        supplyType: t(`common.supplyTypes.${supplyType}`),
      }),
      body: t('onboarding.examples.pushBody'),
    },
    {
      title: t('onboarding.examples.reminderTitle'),
      body: t('onboarding.examples.reminderBody'),
    },
  ];
  return (
    <Card variant="featured" className="gap-3">
      <AppText variant="captionStrong" tone="on-featured-muted">
        {t('onboarding.examples.label')}
      </AppText>
      {examples.map(({title, body}) => (
        <View
          key={title}
          className="flex-row gap-3 rounded-card bg-surface p-3.5">
          {!isLargeText && <Logo size={40} />}
          <RowText title={title} description={body} />
        </View>
      ))}
    </Card>
  );
}
