import {t} from 'i18next';
import {Linking} from 'react-native';
import {showToast} from './showToast';

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

function reportFailure(): void {
  showToast({message: t('common.linkFailed')});
}

/** Opens the browser. URLs come from other sites, so any scheme but http and https is refused. */
export async function openWebLink(url: string): Promise<void> {
  if (!isWebUrl(url)) {
    reportFailure();
    return;
  }
  try {
    await Linking.openURL(url);
  } catch {
    reportFailure();
  }
}
