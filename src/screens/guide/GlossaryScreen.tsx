import {useTranslation} from 'react-i18next';
import {GlossaryCard} from '../../components/guide/GlossaryCard';
import {Screen} from '../../components/ui/Screen';
import {ScreenScrollView} from '../../components/ui/ScreenScrollView';
import {StackHeader} from '../../components/ui/StackHeader';
import {useGuide} from '../../hooks/useGuide';

export function GlossaryScreen() {
  const {t} = useTranslation();
  const {glossary} = useGuide();
  return (
    <Screen>
      <StackHeader title={t('guide.glossary.title')} />
      <ScreenScrollView tabIndex={0}>
        <GlossaryCard entries={glossary} />
      </ScreenScrollView>
    </Screen>
  );
}
