import {toggleValue} from '../utils/selection';
import {createPersistedStore} from './createPersistedStore';

export const useChecklistStore = createPersistedStore<{checkedKeys: string[]}>({
  name: 'checklist',
  version: 1,
  initialState: {checkedKeys: []},
  isValid: ({checkedKeys}) => Array.isArray(checkedKeys),
});

export function toggleDocument(documentKey: string): void {
  useChecklistStore.setState(({checkedKeys}) => ({
    checkedKeys: toggleValue(checkedKeys, documentKey),
  }));
}
