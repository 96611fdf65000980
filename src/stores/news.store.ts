import {createPersistedStore} from './createPersistedStore';

export const useNewsStore = createPersistedStore({
  name: 'news',
  version: 1,
  initialState: {},
});
