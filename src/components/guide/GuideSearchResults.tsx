import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {FAQ_TOPICS} from '../../constants/faqTopics';
import type {GuideMatches} from '../../utils/guide/searchGuide';
import {AppText} from '../ui/AppText';
import {SectionHeader} from '../ui/SectionHeader';
import {StateMessage} from '../ui/StateMessage';
import {FaqAccordion} from './FaqAccordion';
import {GlossaryCard} from './GlossaryCard';

interface GuideSearchResultsProps {
  matches: GuideMatches;
  onClearSearch: () => void;
}

export function GuideSearchResults({
  matches: {faqEntries, glossary},
  onClearSearch,
}: GuideSearchResultsProps) {
  const {t} = useTranslation();
  const resultCount = faqEntries.length + glossary.length;
  const topicGroups = FAQ_TOPICS.map(topic => ({
    topic,
    entries: faqEntries.filter(entry => entry.topic === topic),
  })).filter(({entries}) => entries.length > 0);

  if (resultCount === 0) {
    return (
      <StateMessage
        icon="text-search"
        title={t('guide.noResults.title')}
        description={t('guide.noResults.description')}
        action={{label: t('guide.noResults.showAll'), onPress: onClearSearch}}
      />
    );
  }
  return (
    <>
      <AppText
        aria-live="polite"
        variant="caption"
        tone="muted"
        className="-mb-3">
        {t('guide.resultCount', {count: resultCount})}
      </AppText>
      {topicGroups.map(({topic, entries}) => (
        <Fragment key={topic}>
          <SectionHeader title={t(`guide.topics.${topic}`)} />
          <FaqAccordion entries={entries} />
        </Fragment>
      ))}
      {glossary.length > 0 && (
        <>
          <SectionHeader title={t('guide.glossary.title')} />
          <GlossaryCard entries={glossary} />
        </>
      )}
    </>
  );
}
