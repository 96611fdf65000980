import {apiClient} from '../api/client';
import type {Ad} from '../types/announcement.types';
import type {ApiSchemas} from '../types/api.types';

export async function fetchAds(): Promise<Ad[]> {
  const {data} = await apiClient.get<ApiSchemas['AdList']>('/ads');
  if (!Array.isArray(data.items)) {
    throw new Error('GET /ads returned no items array');
  }
  return data.items;
}
