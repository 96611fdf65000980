import {useTranslation} from 'react-i18next';
import {ArticleBody} from '../../components/news/ArticleBody';
import {Button} from '../../components/ui/Button';
import {Screen} from '../../components/ui/Screen';
import {ScreenScrollView} from '../../components/ui/ScreenScrollView';
import {StackHeader} from '../../components/ui/StackHeader';
import {StateMessage} from '../../components/ui/StateMessage';
import type {RootScreenProps} from '../../navigation/navigation.types';
import {useNewsStore} from '../../stores/news.store';
import {openWebLink} from '../../utils/openWebLink';

export function ArticleScreen({route, navigation}: RootScreenProps<'Article'>) {
  const {t} = useTranslation();
  const item = useNewsStore(({items}) =>
    items.find(({id}) => id === route.params.newsId),
  );
  const originalButton = item && (
    <Button
      label={t('news.article.openOriginal')}
      trailingIcon="open-in-new"
      onPress={() => openWebLink(item.url)}
      className="flex-1"
    />
  );
  return (
    <Screen footer={originalButton}>
      <StackHeader title={t('common.tabs.News')} />
      <ScreenScrollView tabIndex={0}>
        {item ? (
          <ArticleBody item={item} />
        ) : (
          <StateMessage
            icon="newspaper-variant-outline"
            title={t('news.article.notFound')}
            action={{
              label: t('news.article.backToList'),
              onPress: navigation.goBack,
            }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
