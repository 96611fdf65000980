import {useTranslation} from 'react-i18next';
import {Button} from '../ui/Button';
import {useIsLargeText} from '../ui/LargeTextContext';
import {Sheet, type SheetProps} from '../ui/Sheet';

interface FilterSheetProps extends Omit<SheetProps, 'footer'> {
  resultCount: number;
  onReset: () => void;
}

/** A sheet whose filters apply immediately, with the live result count on its button. */
export function FilterSheet({
  resultCount,
  onReset,
  ...sheetProps
}: FilterSheetProps) {
  const {t} = useTranslation();
  const labelKey = useIsLargeText() ? 'showCount' : 'showResults';
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant="outline"
            className="grow"
            label={t('announcements.filters.reset')}
            onPress={onReset}
          />
          <Button
            className="grow-[20]"
            label={t(`announcements.filters.${labelKey}`, {count: resultCount})}
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
