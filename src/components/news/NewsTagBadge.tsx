import {useTranslation} from 'react-i18next';
import type {NewsTag} from '../../types/news.types';
import {Badge, type FillTone} from '../ui/Badge';

const TONE_BY_TAG: Record<NewsTag, FillTone> = {
  policy: 'info',
  subscription: 'success',
  gyeonggi: 'warning',
};

export function NewsTagBadge({tag}: {tag: NewsTag}) {
  const {t} = useTranslation();
  return <Badge label={t(`news.tags.${tag}`)} tone={TONE_BY_TAG[tag]} />;
}
