import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import type {HelpLine} from '../../types/guide.types';
import {showToast} from '../../utils/showToast';
import {DividedCard} from '../ui/DividedCard';
import {ListRow} from '../ui/ListRow';
import {SectionHeader} from '../ui/SectionHeader';

export function MoreHelp({helpLines}: {helpLines: HelpLine[]}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();

  function openDialer(phoneNumber: string) {
    Linking.openURL(`tel:${phoneNumber}`).catch(() =>
      showToast({message: t('guide.callFailed')}),
    );
  }

  return (
    <>
      <SectionHeader title={t('guide.moreHelp')} />
      <DividedCard>
        <ListRow
          icon="book-open-page-variant-outline"
          title={t('guide.glossary.title')}
          description={t('guide.glossary.description')}
          onPress={() => navigation.navigate('Glossary')}
        />
        {helpLines.map(({name, phoneNumber}) => (
          <ListRow
            key={phoneNumber}
            icon="phone-outline"
            title={name[language]}
            description={t('guide.call', {phoneNumber})}
            onPress={() => openDialer(phoneNumber)}
          />
        ))}
      </DividedCard>
    </>
  );
}
