import {useChecklistStore} from '../stores/checklist.store';
import type {
  AnnouncementDetail,
  RequiredDocument,
} from '../types/announcement.types';
import {groupByKey} from '../utils/groupByKey';
import {
  type LocalizedDocument,
  useSupplyTypeGuidance,
} from './useSupplyTypeGuidance';

export interface ChecklistItem extends RequiredDocument {
  key: string;
  isChecked: boolean;
}

interface DocumentChecklist {
  items: ChecklistItem[];
  isGeneralGuidance: boolean;
  checkedCount: number;
  /** A conditional document counts only once the user has ticked it. */
  totalCount: number;
}

/** Keys by Korean name, so that ticks survive reordering and translation. A name can repeat. */
function assignKeys(announcementId: string, documents: LocalizedDocument[]) {
  return groupByKey(documents, ({koreanName}) => koreanName).flatMap(
    ([koreanName, occurrences]) =>
      occurrences.map((document, occurrenceIndex) => ({
        ...document,
        key: `${announcementId}/${koreanName}/${occurrenceIndex}`,
      })),
  );
}

export function useDocumentChecklist(
  detail: AnnouncementDetail,
): DocumentChecklist {
  const guidance = useSupplyTypeGuidance(detail.supplyType);
  const checkedKeys = useChecklistStore(state => state.checkedKeys);
  const isGeneralGuidance = detail.requiredDocuments.length === 0;

  const documents = isGeneralGuidance
    ? guidance.requiredDocuments
    : detail.requiredDocuments.map(document => ({
        ...document,
        koreanName: document.name,
      }));
  const items = assignKeys(detail.id, documents).map(document => ({
    ...document,
    isChecked: checkedKeys.includes(document.key),
  }));

  return {
    items,
    isGeneralGuidance,
    checkedCount: items.filter(item => item.isChecked).length,
    totalCount: items.filter(item => item.isChecked || !item.isConditional)
      .length,
  };
}
