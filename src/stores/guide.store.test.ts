import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {adapters, server} from '../../test/device';
import {BUNDLED_GUIDE, launchGuide} from '../../test/guide';
import {HOUR_MS, MINUTE_MS} from '../utils/koreanTime';
import {selectNewestGuide, syncGuide, useGuideStore} from './guide.store';

function buildEditedGuide(versionOffset) {
  const question = {ko: '새 질문', en: 'Edited question'};
  return {
    ...BUNDLED_GUIDE,
    version: BUNDLED_GUIDE.version + versionOffset,
    faqEntries: [{...BUNDLED_GUIDE.faqEntries[0], question}],
  };
}

async function syncWithServerGuide(guide, elapsedMs = 0) {
  server.handleGet('/guide', () => guide);
  await syncGuide(adapters.getCurrentTime() + elapsedMs);
}

function getCurrentGuide() {
  return selectNewestGuide(useGuideStore.getState());
}

beforeEach(() => useGuideStore.persist.rehydrate());

it('updates the open Guide tab from the server', async () => {
  server.handleGet('/guide', () => buildEditedGuide(1));

  await launchGuide();

  expect(await screen.findByText('Edited question')).toBeOnTheScreen();
});

it.each([
  ['a newer version', 1],
  ['an edit with the same version', 0],
])('keeps %s after a restart', async (_description, versionOffset) => {
  const serverGuide = buildEditedGuide(versionOffset);
  await syncWithServerGuide(serverGuide);

  await useGuideStore.persist.rehydrate();

  expect(getCurrentGuide()).toEqual(serverGuide);
});

it('does not store a copy of the bundled guide', async () => {
  await syncWithServerGuide(BUNDLED_GUIDE);

  expect(useGuideStore.getState().downloadedGuide).toBeNull();
});

describe.each([
  ['an older guide', buildEditedGuide(-1)],
  ['an incomplete guide', {version: BUNDLED_GUIDE.version + 1}],
])('%s', (_description, guide) => {
  it('is ignored when the server sends it', async () => {
    await syncWithServerGuide(guide);

    expect(getCurrentGuide()).toBe(BUNDLED_GUIDE);
  });

  it('is ignored when it is in storage', async () => {
    const storedValue = {version: 1, state: {downloadedGuide: guide}};
    await AsyncStorage.setItem('jipkkachi.guide', JSON.stringify(storedValue));

    await useGuideStore.persist.rehydrate();

    expect(getCurrentGuide()).toBe(BUNDLED_GUIDE);
  });
});

it.each([
  [59 * MINUTE_MS, 1],
  [HOUR_MS, 2],
])('after %i ms has sent %i requests', async (elapsedMs, expectedCount) => {
  await syncWithServerGuide(BUNDLED_GUIDE);

  await syncWithServerGuide(BUNDLED_GUIDE, elapsedMs);

  expect(server.requestUrls).toHaveLength(expectedCount);
});

it('retries at once after a failure', async () => {
  const serverGuide = buildEditedGuide(1);
  server.failure = 503;
  await syncWithServerGuide(serverGuide);
  server.failure = null;

  await syncWithServerGuide(serverGuide);

  expect(getCurrentGuide()).toEqual(serverGuide);
});
