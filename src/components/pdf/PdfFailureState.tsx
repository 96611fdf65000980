import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Announcement} from '../../types/announcement.types';
import type {PdfFailure} from '../../types/pdf.types';
import {openWebLink} from '../../utils/openWebLink';
import type {IconName} from '../ui/Icon';
import {ScreenScrollView} from '../ui/ScreenScrollView';
import {StateMessage} from '../ui/StateMessage';
import {TextLink} from '../ui/TextLink';

const FAILURE_ICONS: Record<PdfFailure, IconName> = {
  missing: 'file-hidden',
  offline: 'cloud-off-outline',
  tooLarge: 'open-in-new',
  diskFull: 'database-alert-outline',
  downloadFailed: 'cloud-alert-outline',
  unreadable: 'file-alert-outline',
};

interface PdfFailureStateProps {
  announcement: Announcement;
  failure: PdfFailure;
  onRetry: () => void;
}

export function PdfFailureState({
  announcement,
  failure,
  onRetry,
}: PdfFailureStateProps) {
  const {t} = useTranslation();
  const {pdfUrl, sourceUrl} = announcement;
  const browserUrl = pdfUrl ?? sourceUrl;

  useEffect(() => {
    if (failure === 'tooLarge') {
      openWebLink(browserUrl);
    }
  }, [failure, browserUrl]);

  const retryAction = {label: t('common.retry'), onPress: onRetry};
  const browserAction = {
    label: t('pdf.openInBrowser'),
    onPress: () => openWebLink(browserUrl),
  };
  const action = {
    missing: {
      label: t('pdf.openOfficialSite'),
      onPress: () => openWebLink(sourceUrl),
    },
    // The download starts when the network returns.
    offline: undefined,
    tooLarge: browserAction,
    diskFull: retryAction,
    downloadFailed: retryAction,
    unreadable: retryAction,
  }[failure];

  return (
    <ScreenScrollView>
      <StateMessage
        icon={FAILURE_ICONS[failure]}
        title={t(`pdf.failures.${failure}.title`)}
        description={t(`pdf.failures.${failure}.description`)}
        action={action}>
        {action === retryAction && (
          <View className="mt-4 max-w-full">
            <TextLink {...browserAction} />
          </View>
        )}
      </StateMessage>
    </ScreenScrollView>
  );
}
