import {useState} from 'react';
import {SUPPLY_TYPES} from '../constants/supplyTypes';
import type {SupplyType} from '../types/announcement.types';
import type {Household} from '../types/guide.types';
import {useGuide} from './useGuide';

export function useLimitLookup(initialSupplyType: SupplyType = 'happy') {
  const {programs, limitSources, childCountHint} = useGuide();
  const [supplyType, setSupplyType] = useState(initialSupplyType);
  const [household, setHousehold] = useState<Household>({
    householdSize: 1,
    childCount: 0,
  });

  function listPrograms(type: SupplyType) {
    return programs.filter(program => program.supplyTypes.includes(type));
  }

  function changeHousehold(change: Partial<Household>) {
    const {householdSize, childCount} = {...household, ...change};
    // The applicant is one of the members.
    setHousehold({
      householdSize,
      childCount: Math.min(childCount, householdSize - 1),
    });
  }

  return {
    household,
    changeHousehold,
    maxHouseholdSize: Math.max(
      ...programs.flatMap(({limits}) => limits.map(row => row.householdSize)),
    ),
    childCountHint,
    supplyType,
    setSupplyType,
    supplyTypes: SUPPLY_TYPES.filter(type => listPrograms(type).length > 0),
    programs: listPrograms(supplyType),
    limitSources,
  };
}
