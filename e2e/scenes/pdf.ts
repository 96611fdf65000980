import {expect} from '@playwright/test';
import {
  expectOpenSheet,
  openTab,
  pressButton,
  setAirplaneMode,
} from '../support/app';
import {
  downloadPdf,
  getPdfPage,
  launchDetail,
  patchDetailResponses,
  routePdfRequests,
} from '../support/detail';
import {SAMPLE_TITLES} from '../support/samples';
import type {Scene} from '../support/scene.types';

/** A scene of the viewer, which is opened after `arrange` and shows the text of `messageKey`. */
function createViewerScene(
  name: string,
  messageKey,
  arrange: Scene['open'],
): Scene {
  return {
    name,
    async open(page, t) {
      await launchDetail(page, SAMPLE_TITLES.open);
      await arrange(page, t);
      await pressButton(page, t('detail.viewPdf'));
      await expect(page.getByText(t(messageKey))).toBeVisible();
    },
  };
}

export const pdfScenes: Scene[] = [
  {
    name: 'pdf',
    async open(page, t) {
      await launchDetail(page, SAMPLE_TITLES.open);
      await pressButton(page, t('detail.viewPdf'));
      await expect(getPdfPage(page, 1)).toBeVisible();
    },
  },
  {
    name: 'pdf-new-version',
    async open(page, t) {
      await launchDetail(page, SAMPLE_TITLES.open);
      await downloadPdf(page, t);
      await patchDetailResponses(page, {pdfVersion: 'corrected'});
      await pressButton(page, t('detail.viewPdf'));
      await expect(page.getByText(t('pdf.newVersion'))).toBeVisible();
      await expect(getPdfPage(page, 1)).toBeVisible();
    },
  },
  createViewerScene('pdf-loading', 'pdf.loading', page =>
    routePdfRequests(page, () => {}),
  ),
  createViewerScene('pdf-offline', 'pdf.failures.offline.title', page =>
    setAirplaneMode(page, true),
  ),
  createViewerScene('pdf-error', 'pdf.failures.downloadFailed.title', page =>
    routePdfRequests(page, route => route.abort()),
  ),
  createViewerScene('pdf-too-large', 'pdf.failures.tooLarge.title', page =>
    patchDetailResponses(page, {pdfSizeBytes: 40_000_000}),
  ),
  createViewerScene('pdf-missing', 'pdf.failures.missing.title', page =>
    patchDetailResponses(page, {pdfUrl: null}),
  ),
  {
    name: 'pdf-clear-sheet',
    async open(page, t) {
      await launchDetail(page, SAMPLE_TITLES.open);
      await downloadPdf(page, t);
      await pressButton(page, t('common.back'));
      await openTab(page, t('common.tabs.Settings'));
      await page.getByText(t('pdf.clear.title')).click();
      await expectOpenSheet(page);
    },
  },
];
