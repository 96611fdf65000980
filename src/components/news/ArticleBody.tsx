import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {NewsItem} from '../../types/news.types';
import {formatDate} from '../../utils/formatDate';
import {toKoreanDate} from '../../utils/koreanTime';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {ListRow} from '../ui/ListRow';
import {NewsTagBadge} from './NewsTagBadge';

export function ArticleBody({item}: {item: NewsItem}) {
  const {t} = useTranslation();
  const publishedDate = toKoreanDate(Date.parse(item.publishedAt));
  return (
    <>
      <View className="mb-1 gap-2">
        <View className="flex-row">
          <NewsTagBadge tag={item.tag} />
        </View>
        <AppText selectable role="heading" variant="section" tone="heading">
          {item.title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {item.source} · {formatDate(publishedDate, 'fullDateWeekday')}
        </AppText>
      </View>
      <Card className="gap-3.5">
        {item.summary.split('\n').map((paragraph, index) => (
          <AppText key={index} selectable>
            {paragraph}
          </AppText>
        ))}
      </Card>
      <Card variant="rows">
        <ListRow
          icon="format-quote-open"
          title={t('news.article.source', {source: item.source})}
          description={t('news.article.excerptNotice')}
        />
      </Card>
    </>
  );
}
