import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {DisclaimerCard, NoteCard} from '../../components/settings/NoteCard';
import {SourceRow} from '../../components/settings/SourceRow';
import {AppText} from '../../components/ui/AppText';
import {DividedCard} from '../../components/ui/DividedCard';
import {NoticeBar} from '../../components/ui/NoticeBar';
import {Screen} from '../../components/ui/Screen';
import {ScreenScrollView} from '../../components/ui/ScreenScrollView';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {StackHeader} from '../../components/ui/StackHeader';
import {useSourceHealth} from '../../hooks/useSourceHealth';
import {listDataSources, SOURCE_GROUPS} from '../../utils/dataSources';

export function AboutScreen() {
  const {t} = useTranslation();
  const {status, sources, loadHealth} = useSourceHealth();
  return (
    <Screen>
      <StackHeader title={t('settings.about.title')} />
      <ScreenScrollView>
        <DisclaimerCard />
        <NoteCard
          icon="shield-check-outline"
          title={t('settings.about.privacy.title')}
          description={t('settings.about.privacy.description')}
        />
        {status === 'failed' && (
          <NoticeBar
            icon="cloud-off-outline"
            message={t('settings.about.loadFailed')}
            onPress={loadHealth}
          />
        )}
        {SOURCE_GROUPS.map(group => (
          <Fragment key={group}>
            <SectionHeader title={t(`settings.about.groups.${group}.title`)} />
            <DividedCard>
              {listDataSources(group, sources).map(source => (
                <SourceRow
                  key={source.title}
                  source={source}
                  isLoading={status === 'loading'}
                />
              ))}
            </DividedCard>
            <AppText variant="caption" tone="muted" className="px-1">
              {t(`settings.about.groups.${group}.credit`)}
            </AppText>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
