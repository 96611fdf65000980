import {server} from '../../test/device';
import {buildAnnouncement} from '../../test/factories';
import {createBookmark, saveBookmark} from './bookmark.store';
import {refreshDetail} from './detail.store';
import {readCachedDetail} from './detailStorage';
import {hydrateStores} from './hydrateStores';
import {markPdfSaved} from './pdf.store';

const ANNOUNCEMENTS = Array.from({length: 32}, (_, index) =>
  buildAnnouncement({id: `gh-${index}`}),
);

/** Returns the ids that are no longer in storage afterwards. */
async function fetchAllDetails() {
  for (const {id} of ANNOUNCEMENTS) {
    await refreshDetail(id, () => 0);
  }
  const entries = await Promise.all(
    ANNOUNCEMENTS.map(({id}) => readCachedDetail(id)),
  );
  return ANNOUNCEMENTS.filter((_, index) => !entries[index]).map(({id}) => id);
}

beforeEach(async () => {
  await hydrateStores();
  server.saveAnnouncements(ANNOUNCEMENTS);
});

it('evicts the oldest details beyond 30', async () => {
  const evictedIds = await fetchAllDetails();

  expect(evictedIds).toEqual(['gh-0', 'gh-1']);
});

it('never evicts a bookmarked detail', async () => {
  saveBookmark(createBookmark(ANNOUNCEMENTS[0], undefined));

  const evictedIds = await fetchAllDetails();

  expect(evictedIds).toEqual(['gh-1']);
});

it('never evicts a detail with a saved PDF', async () => {
  markPdfSaved({
    announcementId: 'gh-0',
    pdfVersion: 'v1',
    path: '1.pdf',
    sizeBytes: 1,
  });

  const evictedIds = await fetchAllDetails();

  expect(evictedIds).toEqual(['gh-1']);
});
