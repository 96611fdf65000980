// The id becomes a path segment of an API request, so dots and slashes are excluded.
const ANNOUNCEMENT_ID_PATTERN = /^[\w-]{1,100}$/;

export type NotificationData = Record<string, unknown>;

/** Returns null unless a notification's custom data holds a well-formed `announcementId`. */
export function readAnnouncementId(data?: NotificationData): string | null {
  const announcementId = data?.announcementId;
  return typeof announcementId === 'string' &&
    ANNOUNCEMENT_ID_PATTERN.test(announcementId)
    ? announcementId
    : null;
}
