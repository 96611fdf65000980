import {createPersistedStore} from './createPersistedStore';

export const useBookmarkStore = createPersistedStore({
  name: 'bookmark',
  version: 1,
  initialState: {},
});
