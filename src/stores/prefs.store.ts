import type {SupplyType} from '../types/announcement.types';
import {createPersistedStore} from './createPersistedStore';

interface PrefsState {
  hasCompletedOnboarding: boolean;
  /** An empty array follows every region. */
  regions: string[];
  /** An empty array follows every supply type. */
  supplyTypes: SupplyType[];
}

export const usePrefsStore = createPersistedStore<PrefsState>({
  name: 'prefs',
  version: 1,
  initialState: {hasCompletedOnboarding: false, regions: [], supplyTypes: []},
});
