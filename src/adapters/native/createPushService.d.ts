import type {PushService} from '../PushService';

/** Metro selects the `.android.ts` or `.ios.ts` file, which keeps Firebase out of the iOS bundle. */
export function createPushService(): PushService;
