import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../adapters/AdaptersContext';
import {clearSavedPdfs, usePdfStore} from '../../stores/pdf.store';
import {formatFileSize} from '../../utils/formatFileSize';
import {showToast} from '../../utils/showToast';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {ListRow} from '../ui/ListRow';
import {Sheet} from '../ui/Sheet';

export function SavedPdfsRow() {
  const {t} = useTranslation();
  const adapters = useAdapters();
  const savedPdfs = usePdfStore(state => state.savedPdfs);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const totalBytes = savedPdfs.reduce(
    (total, file) => total + file.sizeBytes,
    0,
  );
  const closeSheet = () => setIsSheetOpen(false);

  function handleConfirm() {
    closeSheet();
    clearSavedPdfs(adapters.pdfStorage).then(
      () => showToast({message: t('pdf.clear.done')}),
      () => showToast({message: t('pdf.clear.failed')}),
    );
  }

  return (
    <>
      <ListRow
        icon="file-download-outline"
        title={t('pdf.clear.title')}
        description={t('pdf.clear.summary', {
          count: savedPdfs.length,
          size: formatFileSize(totalBytes),
        })}
        onPress={savedPdfs.length > 0 ? () => setIsSheetOpen(true) : undefined}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('pdf.clear.question')}
        footer={
          <>
            <Button
              variant="outline"
              label={t('common.cancel')}
              onPress={closeSheet}
              className="grow"
            />
            <Button
              variant="danger"
              label={t('pdf.clear.confirm')}
              onPress={handleConfirm}
              className="shrink grow"
            />
          </>
        }>
        <AppText tone="muted">{t('pdf.clear.consequence')}</AppText>
      </Sheet>
    </>
  );
}
