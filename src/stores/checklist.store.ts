import {createPersistedStore} from './createPersistedStore';

export const useChecklistStore = createPersistedStore({
  name: 'checklist',
  version: 1,
  initialState: {},
});
