import type {SupplyType} from './announcement.types';
import type {ApiSchemas} from './api.types';

/** What the user follows. An empty array follows every value of its dimension. */
export interface FollowedSelection {
  regions: string[];
  supplyTypes: SupplyType[];
}

export interface NotificationPrefs extends FollowedSelection {
  /** The user's choice. Alerts are enabled only while the system permits them too. */
  isOptedIn: boolean;
  quietHours: boolean;
}

export type DeviceRegistration = ApiSchemas['DeviceRegistration'];
