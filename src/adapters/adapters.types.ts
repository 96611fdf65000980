import type {PushService} from './PushService';

/** The device capabilities that an entry point passes to `App`. */
export interface Adapters {
  /** Returns milliseconds since the epoch. */
  getCurrentTime: () => number;
  /** A BCP 47 tag, such as `ko-KR`. */
  deviceLocale: string;
  pushService: PushService;
}
