import type {
  ReminderNotification,
  ReminderScheduler,
} from '../src/adapters/ReminderScheduler';

/** Records the pending notifications and never displays them. */
export class FakeReminderScheduler implements ReminderScheduler {
  hasBlockedChannel = false;
  private readonly notificationsById = new Map<string, ReminderNotification>();

  /** Earliest first. */
  get notifications(): ReminderNotification[] {
    return [...this.notificationsById.values()].sort(
      (first, second) => first.triggerAt - second.triggerAt,
    );
  }

  async isChannelBlocked(): Promise<boolean> {
    return this.hasBlockedChannel;
  }

  async getScheduledIds(): Promise<string[]> {
    return [...this.notificationsById.keys()];
  }

  async scheduleReminder(notification: ReminderNotification): Promise<void> {
    this.notificationsById.set(notification.id, notification);
  }

  async cancelReminder(id: string): Promise<void> {
    this.notificationsById.delete(id);
  }
}
