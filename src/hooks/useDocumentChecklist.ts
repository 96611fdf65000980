import {useChecklistStore} from '../stores/checklist.store';
import type {
  AnnouncementDetail,
  RequiredDocument,
} from '../types/announcement.types';
import {groupByKey} from '../utils/groupByKey';
import {useSupplyTypeGuidance} from './useSupplyTypeGuidance';

interface KeyedDocument extends RequiredDocument {
  key: string;
}

export interface ChecklistItem extends KeyedDocument {
  isChecked: boolean;
}

interface DocumentChecklist {
  items: ChecklistItem[];
  isGeneralGuidance: boolean;
  checkedCount: number;
  /** A conditional document counts only once the user has ticked it. */
  totalCount: number;
}

/** Keys by name, so that ticks survive a refresh that reorders the list. A name can repeat. */
function keyExtractedDocuments({
  id,
  requiredDocuments,
}: AnnouncementDetail): KeyedDocument[] {
  return groupByKey(requiredDocuments, ({name}) => name).flatMap(
    ([name, documents]) =>
      documents.map((document, occurrenceIndex) => ({
        ...document,
        key: `${id}/extracted/${name}/${occurrenceIndex}`,
      })),
  );
}

export function useDocumentChecklist(
  detail: AnnouncementDetail,
): DocumentChecklist {
  const guidance = useSupplyTypeGuidance(detail.supplyType);
  const checkedKeys = useChecklistStore(state => state.checkedKeys);
  const isGeneralGuidance = detail.requiredDocuments.length === 0;

  // The guide's names are translated, so its documents are keyed by index.
  const documents = isGeneralGuidance
    ? guidance.requiredDocuments.map((document, index) => ({
        ...document,
        key: `${detail.id}/general/${index}`,
      }))
    : keyExtractedDocuments(detail);
  const items = documents.map(document => ({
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
