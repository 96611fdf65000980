import {apiClient} from '../api/client';
import type {DeviceRegistration} from '../types/prefs.types';

export async function registerDevice(
  registration: DeviceRegistration,
): Promise<void> {
  await apiClient.put('/devices', registration, {
    // Any other success status comes from a proxy or a captive portal.
    validateStatus: status => status === 204,
  });
}
