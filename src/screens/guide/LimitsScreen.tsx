import {useTranslation} from 'react-i18next';
import {ChildCountCard} from '../../components/guide/ChildCountCard';
import {HouseholdSizeCard} from '../../components/guide/HouseholdSizeCard';
import {LimitSources} from '../../components/guide/LimitSources';
import {ProgramCard} from '../../components/guide/ProgramCard';
import {SupplyTypeRadioGroup} from '../../components/guide/SupplyTypeRadioGroup';
import {NoticeBar} from '../../components/ui/NoticeBar';
import {Screen} from '../../components/ui/Screen';
import {ScreenScrollView} from '../../components/ui/ScreenScrollView';
import {StackHeader} from '../../components/ui/StackHeader';
import {StateMessage} from '../../components/ui/StateMessage';
import {useLimitLookup} from '../../hooks/useLimitLookup';
import type {RootScreenProps} from '../../navigation/navigation.types';

export function LimitsScreen({route}: RootScreenProps<'Limits'>) {
  const {t} = useTranslation();
  const lookup = useLimitLookup(route.params?.supplyType);
  const {household, changeHousehold, supplyType, programs} = lookup;
  return (
    <Screen>
      <StackHeader title={t('guide.limits.title')} />
      <ScreenScrollView>
        <HouseholdSizeCard
          size={household.householdSize}
          maxSize={lookup.maxHouseholdSize}
          onChange={householdSize => changeHousehold({householdSize})}
        />
        {household.householdSize > 1 && (
          <ChildCountCard
            household={household}
            hint={lookup.childCountHint}
            onChange={childCount => changeHousehold({childCount})}
          />
        )}
        <SupplyTypeRadioGroup
          supplyTypes={lookup.supplyTypes}
          selectedType={supplyType}
          onChange={lookup.setSupplyType}
        />
        {programs.length === 0 ? (
          <StateMessage
            icon="file-search-outline"
            title={t('guide.limits.noPrograms.title')}
            description={t('guide.limits.noPrograms.description', {
              supplyType: t(`common.supplyTypes.${supplyType}`),
            })}
          />
        ) : (
          <>
            <NoticeBar
              icon="information-outline"
              message={t('guide.limits.disclaimer')}
            />
            {programs.map(program => (
              <ProgramCard
                key={program.id}
                program={program}
                household={household}
              />
            ))}
            <LimitSources sources={lookup.limitSources} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
