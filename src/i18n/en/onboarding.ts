import type {onboarding as korean} from '../ko/onboarding';
import type {Translation} from '../translation.types';

export const onboarding: Translation<typeof korean> = {};
