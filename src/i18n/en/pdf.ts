import type {pdf as korean} from '../ko/pdf';
import type {Translation} from '../translation.types';

export const pdf: Translation<typeof korean> = {
  title: 'PDF',
  loading: 'Loading the PDF',
  download: 'Download',
  saved: 'Available offline',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  pageLabel: 'Page {{pageNumber}} of {{pageCount}}',
  newVersion: 'This PDF has changed – get the new version',
  withdrawn: 'This saved PDF is no longer posted – check the official site',
  openInBrowser: 'Open in browser',
  openOfficialSite: 'Open official site',
  failures: {
    missing: {
      title: 'This announcement has no PDF',
      description: 'Its attachments are on the official site.',
    },
    offline: {
      title: 'PDF not saved for offline use.',
      description:
        'It opens as soon as you are online. Download it then to read it anywhere.',
    },
    downloadFailed: {
      title: 'Could not download the PDF',
      description: 'Your connection or the official site may be unstable.',
    },
    diskFull: {
      title: 'Not enough storage',
      description: 'Free some space on your device and try again.',
    },
    tooLarge: {
      title: 'This PDF is larger than 30\u00a0MB',
      description: 'Large files open in the browser.',
    },
    unreadable: {
      title: 'Could not open the PDF',
      description: 'The file is damaged or needs a password.',
    },
  },
  clear: {
    title: 'Clear downloaded PDFs',
    summary: '{{count}} files · {{size}}',
    summary_one: '1 file · {{size}}',
    question: 'Clear all downloaded PDFs?',
    consequence:
      'You will need a connection to read them again. Bookmarks and checklists are kept.',
    confirm: 'Clear PDFs',
    done: 'Downloaded PDFs cleared',
    failed: 'Could not clear the PDFs. Try again.',
  },
};
