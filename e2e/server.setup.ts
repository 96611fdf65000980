import {expect, test} from '@playwright/test';
import {fetchApiJson} from './support/app';

const COLLECTION_TIMEOUT_MS = 300_000;

test.setTimeout(COLLECTION_TIMEOUT_MS);

test('the worker has collected every source', async ({request}) => {
  await expect(async () => {
    const {sources} = await fetchApiJson(request, '/health');
    expect(new Set(sources.map(source => source.state))).toEqual(
      new Set(['ok']),
    );
  }).toPass();
});

// Only GH's robots.txt allows its PDFs, and only the PDFs list documents.
test('the worker has extracted every PDF', async ({request}) => {
  const {items} = await fetchApiJson(request, '/announcements');
  const pdfItems = items.filter(item => item.provider === 'GH' && item.pdfUrl);

  for (const {id} of pdfItems) {
    await expect(async () => {
      const detail = await fetchApiJson(request, `/announcements/${id}`);
      expect(detail.requiredDocuments).not.toEqual([]);
    }).toPass();
  }
});
