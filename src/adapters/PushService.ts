import type {ApiSchemas} from '../types/api.types';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  title: string;
  body: string;
  /** Null if the payload has no well-formed id. */
  announcementId: string | null;
}

/** Registers a handler and returns the function that removes it. */
type Subscribe<Event> = (handler: (event: Event) => void) => () => void;

export interface PushService {
  platform: ApiSchemas['Platform'];
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt, unless the system has already recorded a final answer. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Android users can block the announcements channel while the permission stays granted. */
  isChannelBlocked: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  /** Call it only with permission. Rejects if the platform issues no token. */
  getToken: () => Promise<string>;
  onTokenRefresh: Subscribe<string>;
  /** Reports a push that arrives in the foreground, for which the system shows no banner. */
  onMessage: Subscribe<PushMessage>;
  /**
   * Reports the announcement id of a tapped push or reminder, or null if it has no well-formed
   * id. The tap that launched the app is delivered to the first handler.
   */
  onOpen: Subscribe<string | null>;
}
