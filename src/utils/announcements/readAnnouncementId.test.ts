import {readAnnouncementId} from './readAnnouncementId';

it.each(['gh-839', 'lh-2015122300020707', 'lh-BN-0006123', 'myhome-19001'])(
  'accepts %s',
  announcementId => {
    expect(readAnnouncementId({announcementId})).toBe(announcementId);
  },
);

it.each([
  undefined,
  null,
  839,
  {},
  '',
  '..',
  'gh-1/pdf',
  'gh-1?x',
  'a'.repeat(101),
])('rejects %j', announcementId => {
  expect(readAnnouncementId({announcementId})).toBeNull();
});

it('returns null for a notification without data', () => {
  expect(readAnnouncementId(undefined)).toBeNull();
});
