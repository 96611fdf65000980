import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {NewsItem} from '../../types/news.types';
import {formatNewsDate} from '../../utils/news/formatNewsDate';
import {openWebLink} from '../../utils/openWebLink';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {NewsTagBadge} from './NewsTagBadge';

interface NewsHeadlineProps {
  item: NewsItem;
  now: number;
  /** Draws a featured card that also shows the start of the summary. */
  isFeatured?: boolean;
}

/** Opens the article screen, or the original when the item has no summary. */
export function NewsHeadline({
  item,
  now,
  isFeatured = false,
}: NewsHeadlineProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasSummary = item.summary !== '';
  const mutedTone = isFeatured ? 'on-featured-muted' : 'muted';
  const layoutClasses = isFeatured
    ? 'mb-3 rounded-card bg-surface-featured p-5'
    : 'py-3.5';

  function openItem() {
    if (hasSummary) {
      navigation.navigate('Article', {newsId: item.id});
    } else {
      openWebLink(item.url);
    }
  }

  return (
    <Pressable
      testID="news-item"
      role={hasSummary ? 'button' : 'link'}
      accessibilityHint={hasSummary ? undefined : t('news.opensBrowser')}
      onPress={openItem}
      className={`gap-1 active:opacity-70 ${layoutClasses}`}>
      <View className="mb-1 flex-row items-center justify-between">
        <NewsTagBadge tag={item.tag} />
        {!hasSummary && <Icon name="open-in-new" size={16} color={mutedTone} />}
      </View>
      <AppText
        variant="cardTitle"
        tone={isFeatured ? 'on-featured' : 'heading'}>
        {item.title}
      </AppText>
      <AppText variant="caption" tone={mutedTone}>
        {item.source} · {formatNewsDate(item.publishedAt, now)}
      </AppText>
      {isFeatured && hasSummary && (
        <AppText tone={mutedTone} numberOfLines={3} className="mt-1">
          {item.summary.split('\n')[0]}
        </AppText>
      )}
    </Pressable>
  );
}
