import {useAnnouncementStore} from './announcement.store';
import {useBookmarkStore} from './bookmark.store';
import {useChecklistStore} from './checklist.store';
import {useDetailStore} from './detail.store';
import {useFilterStore} from './filter.store';
import {useGuideStore} from './guide.store';
import {useLanguageStore} from './language.store';
import {useNewsStore} from './news.store';
import {usePdfStore} from './pdf.store';
import {usePrefsStore} from './prefs.store';
import {useSeenStore} from './seen.store';

const PERSISTED_STORES = [
  useAnnouncementStore,
  useBookmarkStore,
  useChecklistStore,
  useDetailStore,
  useFilterStore,
  useGuideStore,
  useLanguageStore,
  useNewsStore,
  usePdfStore,
  usePrefsStore,
  useSeenStore,
];

/** Rejects if storage is unreadable, because the next write would replace the user's data. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(
    PERSISTED_STORES.map(async ({persist}) => {
      await persist.rehydrate();
      if (!persist.hasHydrated()) {
        throw new Error(`Cannot read storage key ${persist.getOptions().name}`);
      }
    }),
  );
}
