import {createPersistedStore} from './createPersistedStore';

export const usePdfStore = createPersistedStore({
  name: 'pdf',
  version: 1,
  initialState: {},
});
