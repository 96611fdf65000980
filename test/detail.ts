import {screen} from '@testing-library/react-native';
import {navigationRef} from '../src/navigation/navigationRef';
import {createBookmark, saveBookmark} from '../src/stores/bookmark.store';
import {hydrateStores} from '../src/stores/hydrateStores';
import type {ApiSchemas} from '../src/types/api.types';
import {launchList} from './announcementList';
import {navigateTo} from './app';
import {adapters, server} from './device';
import {buildAnnouncement, buildUnitPrice} from './factories';
import {pressButton} from './press';

export const PDF_BODY = '%PDF-1.7 first version';

export function buildSupplyUnit(
  overrides: Partial<ApiSchemas['SupplyUnit']> = {},
): ApiSchemas['SupplyUnit'] {
  return {
    ...buildUnitPrice(),
    complexName: '광교',
    districtCode: '41117',
    unitType: '16A',
    category: '대학생',
    exclusiveAreaM2: 16.9,
    units: 20,
    isMinimumAmount: false,
    pdfPageNumber: null,
    ...overrides,
  };
}

export function buildScheduleStep(
  overrides: Partial<ApiSchemas['ScheduleStep']> = {},
): ApiSchemas['ScheduleStep'] {
  return {
    kind: 'final_result',
    label: '당첨자 발표',
    date: '2027-04-23',
    time: null,
    endDate: null,
    endTime: null,
    note: null,
    pdfPageNumber: null,
    ...overrides,
  };
}

export function buildDocument(
  name,
  overrides = {},
): ApiSchemas['RequiredDocument'] {
  return {
    name,
    note: null,
    isConditional: false,
    pdfPageNumber: null,
    ...overrides,
  };
}

/** Navigates to a Detail and waits for its sections. */
export async function openDetail(announcementId = 'gh-1') {
  await navigateTo('AnnouncementDetail', {announcementId});
  await screen.findByText('Supply');
}

export async function launchDetail(overrides = {}, prefs = {}) {
  await launchList([buildAnnouncement(overrides)], prefs);
  await openDetail();
}

/** Starts the app on the list, with each of `announcements` bookmarked in an earlier launch. */
export async function launchWithBookmarks(announcements) {
  await hydrateStores();
  const updatedAt = new Date(0).toISOString();
  announcements.forEach(announcement =>
    saveBookmark(createBookmark({...announcement, updatedAt}, undefined)),
  );
  await launchList(announcements);
}

export function updateAnnouncement(overrides) {
  server.saveAnnouncements([buildAnnouncement(overrides)]);
}

export function servePdf(response = {}) {
  adapters.pdfStorage.responsesByUrl.set(buildAnnouncement().pdfUrl, {
    body: PDF_BODY,
    ...response,
  });
}

/** Starts and ends on a Detail. */
export async function downloadPdfFromDetail(response = {}) {
  servePdf(response);
  pressButton('View PDF');
  await screen.findByText(PDF_BODY);
  pressButton('Download');
  pressButton('Back');
}

export function getCurrentRoute() {
  const {name, params} = navigationRef.getCurrentRoute();
  return {name, params};
}
