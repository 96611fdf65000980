import {expectHeading} from '../support/app';
import type {Scene} from '../support/scene.types';

export const crashScenes: Scene[] = [
  {
    name: 'crash',
    async open(page, t) {
      await page.addInitScript(() => {
        Storage.prototype.getItem = () => {
          throw new Error('Storage is unreadable');
        };
        // React logs the error that the boundary catches.
        console.error = () => {};
      });
      await page.goto('/');
      await expectHeading(page, t('common.crash.title'));
    },
  },
];
