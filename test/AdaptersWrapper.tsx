import {AdaptersContext} from '../src/adapters/AdaptersContext';
import {adapters} from './device';

/** The `wrapper` of `renderHook`, for a hook that uses the current test's adapters. */
export function AdaptersWrapper({children}) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}
