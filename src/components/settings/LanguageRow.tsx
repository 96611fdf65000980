import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  type LanguageSetting,
  setLanguageSetting,
  useLanguageStore,
} from '../../stores/language.store';
import {ListRow} from '../ui/ListRow';
import {OptionRow} from '../ui/OptionRow';
import {Sheet} from '../ui/Sheet';

const LANGUAGE_SETTINGS: LanguageSetting[] = ['device', 'ko', 'en'];

export function LanguageRow() {
  const {t} = useTranslation();
  const selectedSetting = useLanguageStore(state => state.languageSetting);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.language.title');

  function selectSetting(setting: LanguageSetting) {
    setLanguageSetting(setting);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={title}
        description={t(`settings.language.options.${selectedSetting}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}>
        <View role="radiogroup" aria-label={title}>
          {LANGUAGE_SETTINGS.map(setting => (
            <OptionRow
              key={setting}
              role="radio"
              title={t(`settings.language.options.${setting}`)}
              isSelected={setting === selectedSetting}
              onPress={() => selectSetting(setting)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
