import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

/** One screen in one state. Each scene is captured by `npm run screenshots` and checked by axe. */
export interface Scene {
  name: string;
  /** Starts from a blank page and resolves once the state is visible. */
  open: (page: Page, t: TFunction) => Promise<void>;
  /** Captures the scrolling content too, not only the first screenful. */
  isFullLength?: boolean;
  /** The element that each variant scrolls into view. */
  getScrollTarget?: (page: Page, t: TFunction) => Locator;
}
