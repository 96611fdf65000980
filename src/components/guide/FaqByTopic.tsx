import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FAQ_TOPICS} from '../../constants/faqTopics';
import type {FaqEntry} from '../../types/guide.types';
import {Chip} from '../ui/Chip';
import {ChipRow} from '../ui/ChipRow';
import {FaqAccordion} from './FaqAccordion';

export function FaqByTopic({entries}: {entries: FaqEntry[]}) {
  const {t} = useTranslation();
  const [selectedTopic, setSelectedTopic] = useState(FAQ_TOPICS[0]);
  return (
    <>
      <ChipRow>
        {FAQ_TOPICS.map(topic => (
          <Chip
            key={topic}
            role="radio"
            label={t(`guide.topics.${topic}`)}
            isSelected={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </ChipRow>
      <FaqAccordion
        isFirstExpanded
        entries={entries.filter(entry => entry.topic === selectedTopic)}
      />
    </>
  );
}
