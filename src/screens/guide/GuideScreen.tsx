import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {GuideOverview} from '../../components/guide/GuideOverview';
import {GuideSearchResults} from '../../components/guide/GuideSearchResults';
import {Screen} from '../../components/ui/Screen';
import {ScreenScrollView} from '../../components/ui/ScreenScrollView';
import {SearchField} from '../../components/ui/SearchField';
import {TabHeader} from '../../components/ui/TabHeader';
import {useGuide} from '../../hooks/useGuide';
import {useLanguage} from '../../hooks/useLanguage';
import {searchGuide} from '../../utils/guide/searchGuide';

export function GuideScreen() {
  const {t} = useTranslation();
  const language = useLanguage();
  const guide = useGuide();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Guide')} />
      <ScreenScrollView>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('guide.searchPlaceholder')}
        />
        {searchText.trim() === '' ? (
          <GuideOverview guide={guide} />
        ) : (
          <GuideSearchResults
            matches={searchGuide(guide, searchText, language)}
            onClearSearch={() => setSearchText('')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
