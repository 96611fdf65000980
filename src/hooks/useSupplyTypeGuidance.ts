import {useMemo} from 'react';
import type {
  EligibilityItem,
  RequiredDocument,
  SupplyType,
} from '../types/announcement.types';
import {useGuide} from './useGuide';
import {useLanguage} from './useLanguage';

export interface LocalizedDocument extends RequiredDocument {
  koreanName: string;
}

interface LocalizedGuidance {
  eligibilityItems: EligibilityItem[];
  requiredDocuments: LocalizedDocument[];
}

/** The usual requirements of `supplyType`. An array is empty where the guide has none. */
export function useSupplyTypeGuidance(
  supplyType: SupplyType,
): LocalizedGuidance {
  const {supplyTypeGuidance} = useGuide();
  const language = useLanguage();

  return useMemo(() => {
    const {eligibility = [], documents = []} =
      supplyTypeGuidance.find(entry => entry.supplyType === supplyType) ?? {};
    return {
      eligibilityItems: eligibility
        .flatMap(({category, requirements}) =>
          requirements.map(requirement => ({
            category: category[language],
            text: requirement[language],
          })),
        )
        .map((item, order) => ({...item, order, pdfPageNumber: null})),
      requiredDocuments: documents.map(({name, note, isConditional}) => ({
        name: name[language],
        koreanName: name.ko,
        note: note[language],
        isConditional,
        pdfPageNumber: null,
      })),
    };
  }, [supplyTypeGuidance, supplyType, language]);
}
