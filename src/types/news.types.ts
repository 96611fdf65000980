import type {ApiSchemas} from './api.types';

export type NewsItem = ApiSchemas['NewsItem'];
export type NewsTag = ApiSchemas['NewsTag'];
export type NewsFilter = NewsTag | 'all';
