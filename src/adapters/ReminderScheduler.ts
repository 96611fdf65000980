export interface ReminderNotification {
  id: string;
  announcementId: string;
  /** Milliseconds since the epoch. It must be in the future. */
  triggerAt: number;
  title: string;
  body: string;
}

/** Local notifications. `PushService.onOpen` reports their taps. */
export interface ReminderScheduler {
  /** Android users can block the reminders channel while the permission stays granted. */
  isChannelBlocked(): Promise<boolean>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. */
  scheduleReminder(notification: ReminderNotification): Promise<void>;
  cancelReminder(id: string): Promise<void>;
}
