import type {
  NotificationPermission,
  PushMessage,
  PushService,
} from '../src/adapters/PushService';
import {createBufferedEmitter} from '../src/utils/createBufferedEmitter';
import {readAnnouncementId} from '../src/utils/announcements/readAnnouncementId';

/** A test sets the public fields, and calls the `emit` methods in place of the platform. */
export class FakePushService implements PushService {
  // The development server's gateway implements FCM only.
  readonly platform = 'android';

  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  promptResponse: NotificationPermission = 'granted';
  hasBlockedChannel = false;
  /** While this is null, `getToken` rejects. */
  token: string | null;
  systemSettingsOpenCount = 0;

  private readonly tokenEmitter = createBufferedEmitter<string>();
  private readonly messageEmitter = createBufferedEmitter<PushMessage>();
  private readonly tapEmitter = createBufferedEmitter<string | null>();

  readonly onTokenRefresh = this.tokenEmitter.subscribe;
  readonly onMessage = this.messageEmitter.subscribe;
  readonly onOpen = this.tapEmitter.subscribe;

  constructor(token = 'dev-token') {
    this.token = token;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResponse;
    }
    return this.permission;
  }

  async isChannelBlocked(): Promise<boolean> {
    return this.hasBlockedChannel;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  async getToken(): Promise<string> {
    if (this.token === null) {
      throw new Error('FakePushService.token is null');
    }
    return this.token;
  }

  emitTokenRefresh(token: string): void {
    this.token = token;
    this.tokenEmitter.emit(token);
  }

  emitMessage(message: PushMessage): void {
    this.messageEmitter.emit(message);
  }

  /** A tap that is emitted before the app has started is a cold start. */
  emitTap(announcementId: unknown): void {
    this.tapEmitter.emit(readAnnouncementId({announcementId}));
  }
}
