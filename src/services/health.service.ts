import {apiClient} from '../api/client';
import type {ApiSchemas} from '../types/api.types';

export type SourceHealth = ApiSchemas['ComponentHealth'];

export async function fetchSourceHealth(): Promise<SourceHealth[]> {
  const {data} = await apiClient.get<ApiSchemas['HealthReport']>('/health');
  if (!Array.isArray(data.sources)) {
    throw new Error('GET /health returned no sources array');
  }
  return data.sources;
}
