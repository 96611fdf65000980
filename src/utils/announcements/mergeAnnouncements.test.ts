import {buildAnnouncement, TODAY} from '../../../test/factories';
import {mergeAnnouncements} from './mergeAnnouncements';

function buildAnnouncements(count, overrides = {}) {
  return Array.from({length: count}, (_, index) =>
    buildAnnouncement({id: `gh-${index}`, ...overrides}),
  );
}

it('replaces the cached copy of a changed announcement', () => {
  const changed = buildAnnouncement({applyEnd: '2027-01-14'});

  expect(mergeAnnouncements([buildAnnouncement()], [changed], TODAY)).toEqual([
    changed,
  ]);
});

it('evicts the oldest closed announcement before an older open one', () => {
  const oldOpen = buildAnnouncement({
    id: 'open',
    postedAt: '2026-02-01T00:00:00Z',
  });
  const oldClosed = buildAnnouncement({
    id: 'closed',
    postedAt: '2026-03-01T00:00:00Z',
    sourceStatus: 'closed',
  });
  const recentClosed = buildAnnouncements(199, {sourceStatus: 'closed'});

  const merged = mergeAnnouncements([oldOpen, oldClosed], recentClosed, TODAY);

  expect(merged).toEqual([oldOpen, ...recentClosed]);
});

it('keeps every active announcement beyond the cache size', () => {
  expect(mergeAnnouncements([], buildAnnouncements(201), TODAY)).toHaveLength(
    201,
  );
});
