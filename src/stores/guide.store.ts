import {createPersistedStore} from './createPersistedStore';

export const useGuideStore = createPersistedStore({
  name: 'guide',
  version: 1,
  initialState: {},
});
