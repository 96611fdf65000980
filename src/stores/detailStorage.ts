// Each detail has its own key: it can be 60 kB, and Android cannot read a value above 2 MB.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {AnnouncementDetail} from '../types/announcement.types';
import {isAnnouncement} from '../utils/announcements/isAnnouncement';

export interface CachedDetail {
  detail: AnnouncementDetail;
  fetchedAt: number;
}

function getStorageKey(announcementId: string): string {
  return `jipkkachi.detail.${announcementId}`;
}

/** An unreadable or corrupt value is a cache miss. */
export async function readCachedDetail(
  announcementId: string,
): Promise<CachedDetail | null> {
  try {
    const json = await AsyncStorage.getItem(getStorageKey(announcementId));
    const entry: CachedDetail | null = json === null ? null : JSON.parse(json);
    return isAnnouncement(entry?.detail) ? entry : null;
  } catch {
    return null;
  }
}

export function writeCachedDetail(entry: CachedDetail): Promise<void> {
  return AsyncStorage.setItem(
    getStorageKey(entry.detail.id),
    JSON.stringify(entry),
  );
}

export function removeCachedDetail(announcementId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(announcementId));
}
