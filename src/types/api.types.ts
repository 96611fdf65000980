import type {components} from '../api/schema';

export type ApiSchemas = components['schemas'];

export type Language = ApiSchemas['Language'];
