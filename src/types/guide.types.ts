import type {ApiSchemas} from './api.types';

export type Guide = ApiSchemas['Guide'];
export type FaqTopic = ApiSchemas['FaqTopic'];
export type FaqEntry = ApiSchemas['FaqEntry'];
export type GlossaryEntry = ApiSchemas['GlossaryEntry'];
export type ProcessStep = ApiSchemas['ProcessStep'];
export type HelpLine = ApiSchemas['HelpLine'];
export type Program = ApiSchemas['Program'];
export type HouseholdLimits = ApiSchemas['HouseholdLimits'];
export type IncomeLimit = ApiSchemas['IncomeLimit'];
export type LimitSource = ApiSchemas['LimitSource'];

export type Household = Pick<HouseholdLimits, 'householdSize' | 'childCount'>;
