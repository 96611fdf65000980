import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import type {DownloadProgress} from '../../adapters/PdfStorage';
import {useColors} from '../../hooks/useColors';
import {formatFileSize} from '../../utils/formatFileSize';
import {AppText} from '../ui/AppText';
import {ProgressBar} from '../ui/ProgressBar';

function formatProgress({receivedBytes, totalBytes}: DownloadProgress): string {
  const receivedText = formatFileSize(receivedBytes);
  return totalBytes
    ? `${receivedText} / ${formatFileSize(totalBytes)}`
    : receivedText;
}

export function PdfLoadingState({
  progress,
}: {
  progress: DownloadProgress | null;
}) {
  const {t} = useTranslation();
  const colors = useColors();
  const percent = progress?.totalBytes
    ? Math.min(
        Math.floor((100 * progress.receivedBytes) / progress.totalBytes),
        100,
      )
    : undefined;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('pdf.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-1 items-center justify-center gap-3 px-12 pb-24">
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText variant="bodyStrong" tone="heading" className="text-center">
        {t('pdf.loading')}
      </AppText>
      {percent !== undefined && <ProgressBar fraction={percent / 100} />}
      {progress && (
        <AppText variant="caption" tone="muted">
          {formatProgress(progress)}
        </AppText>
      )}
    </View>
  );
}
