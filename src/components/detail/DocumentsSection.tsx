import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {
  type ChecklistItem,
  useDocumentChecklist,
} from '../../hooks/useDocumentChecklist';
import {toggleDocument} from '../../stores/checklist.store';
import type {AnnouncementDetail} from '../../types/announcement.types';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {ExpandableRows} from '../ui/ExpandableRows';
import {useIsLargeText} from '../ui/LargeTextContext';
import {SelectionIcon} from '../ui/OptionRow';
import {RowText} from '../ui/RowText';
import {SectionHeader} from '../ui/SectionHeader';
import {PdfNotice} from './PdfNotice';
import {PdfPageLink} from './PdfPageLink';

const INITIAL_MANDATORY_COUNT = 10;
const INITIAL_CONDITIONAL_COUNT = 3;

interface ChecklistCardProps {
  title?: string;
  items: ChecklistItem[];
  initialCount: number;
}

function DocumentRow({item}: {item: ChecklistItem}) {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="checkbox"
      aria-checked={item.isChecked}
      onPress={() => toggleDocument(item.key)}
      className="min-h-12 flex-row gap-3 py-3.5 active:opacity-60">
      <View className={isLargeText ? 'my-2' : '-my-0.5'}>
        <SelectionIcon isSelected={item.isChecked} />
      </View>
      <RowText title={item.name} description={item.note ?? undefined} />
    </Pressable>
  );
}

function ChecklistCard({title, items, initialCount}: ChecklistCardProps) {
  if (items.length === 0) {
    return null;
  }
  return (
    <Card variant="rows">
      {title !== undefined && (
        <AppText variant="captionStrong" tone="muted" className="pt-3">
          {title}
        </AppText>
      )}
      <ExpandableRows initialCount={initialCount}>
        {items.map(item => (
          <DocumentRow key={item.key} item={item} />
        ))}
      </ExpandableRows>
    </Card>
  );
}

export function DocumentsSection({detail}: {detail: AnnouncementDetail}) {
  const {t} = useTranslation();
  const {items, isGeneralGuidance, checkedCount, totalCount} =
    useDocumentChecklist(detail);
  return (
    <>
      <SectionHeader title={t('detail.documents.title')}>
        {totalCount > 0 && (
          <AppText variant="caption" tone="muted">
            {t('detail.documents.progress', {checkedCount, totalCount})}
          </AppText>
        )}
      </SectionHeader>
      {isGeneralGuidance && (
        <PdfNotice
          announcementId={detail.id}
          message={t(
            `detail.documents.${
              items.length > 0 ? 'generalGuidance' : 'empty'
            }`,
            {supplyType: t(`common.supplyTypes.${detail.supplyType}`)},
          )}
        />
      )}
      <ChecklistCard
        items={items.filter(item => !item.isConditional)}
        initialCount={INITIAL_MANDATORY_COUNT}
      />
      <ChecklistCard
        title={t('detail.documents.conditional')}
        items={items.filter(item => item.isConditional)}
        initialCount={INITIAL_CONDITIONAL_COUNT}
      />
      <PdfPageLink announcementId={detail.id} items={items} />
    </>
  );
}
