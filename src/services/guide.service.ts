import {apiClient} from '../api/client';
import type {Guide} from '../types/guide.types';
import {isGuide} from '../utils/guide/isGuide';

export async function fetchGuide(): Promise<Guide> {
  const {data} = await apiClient.get<Guide>('/guide');
  if (!isGuide(data)) {
    throw new Error('GET /guide returned an invalid guide');
  }
  return data;
}
