import {t} from 'i18next';
import type {ShareService} from '../../adapters/ShareService';
import type {Announcement} from '../../types/announcement.types';
import {formatApplicationWindow} from '../announcements/formatAnnouncement';
import {showToast} from '../showToast';

// A file name is limited to 255 bytes, and a Hangul syllable takes three.
const MAX_FILE_NAME_LENGTH = 70;

function reportFailure(): void {
  showToast({message: t('detail.shareFailed')});
}

function toFileName(title: string): string {
  const baseName = title
    .replace(/[^\w가-힣()-]+/g, ' ')
    .slice(0, MAX_FILE_NAME_LENGTH)
    .trim();
  return `${baseName || t('pdf.title')}.pdf`;
}

export function shareAnnouncement(
  shareService: ShareService,
  announcement: Announcement,
  today: string,
): Promise<void> {
  const lines = [
    announcement.title,
    t('detail.shareWindow', {
      window: formatApplicationWindow(announcement, today),
    }),
    announcement.sourceUrl,
  ];
  return shareService.shareText(lines.join('\n')).catch(reportFailure);
}

export function shareAnnouncementPdf(
  shareService: ShareService,
  {title}: Announcement,
  fileUri: string,
): Promise<void> {
  return shareService.sharePdf(fileUri, toFileName(title)).catch(reportFailure);
}
