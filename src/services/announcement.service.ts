import {apiClient} from '../api/client';
import type {
  AnnouncementDetail,
  AnnouncementList,
} from '../types/announcement.types';
import {isAnnouncement} from '../utils/announcements/isAnnouncement';

export async function fetchAnnouncements(
  since: string | null,
): Promise<AnnouncementList> {
  const {data} = await apiClient.get<AnnouncementList>('/announcements', {
    params: {since},
  });
  if (!data.items.every(isAnnouncement)) {
    throw new Error('GET /announcements returned a malformed item');
  }
  return data;
}

export async function fetchAnnouncementDetail(
  announcementId: string,
): Promise<AnnouncementDetail> {
  const {data} = await apiClient.get<AnnouncementDetail>(
    `/announcements/${encodeURIComponent(announcementId)}`,
  );
  if (!isAnnouncement(data)) {
    throw new Error(
      `GET /announcements/${announcementId} returned a malformed body`,
    );
  }
  return data;
}
