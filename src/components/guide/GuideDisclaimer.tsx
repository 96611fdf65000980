import {useTranslation} from 'react-i18next';
import {formatDate} from '../../utils/formatDate';
import {AppText} from '../ui/AppText';

export function GuideDisclaimer({reviewedOn}: {reviewedOn: string}) {
  const {t} = useTranslation();
  return (
    <AppText variant="caption" tone="muted" className="mt-1 px-1">
      {t('guide.disclaimer', {date: formatDate(reviewedOn, 'fullDate')})}
    </AppText>
  );
}
