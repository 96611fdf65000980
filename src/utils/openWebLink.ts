import {t} from 'i18next';
import {Linking} from 'react-native';
import {showToast} from './showToast';

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Opens the browser. URLs come from other sites, so any scheme but http and https is refused. */
export async function openWebLink(url: string): Promise<void> {
  const reportFailure = () => showToast({message: t('common.linkFailed')});
  if (isWebUrl(url)) {
    await Linking.openURL(url).catch(reportFailure);
  } else {
    reportFailure();
  }
}
