import {useLanguage} from '../../hooks/useLanguage';
import type {FaqEntry} from '../../types/guide.types';
import {AccordionItem} from '../ui/AccordionItem';
import {DividedCard} from '../ui/DividedCard';
import {MarkdownText} from './MarkdownText';

interface FaqAccordionProps {
  entries: FaqEntry[];
  isFirstExpanded?: boolean;
}

export function FaqAccordion({
  entries,
  isFirstExpanded = false,
}: FaqAccordionProps) {
  const language = useLanguage();
  return (
    <DividedCard>
      {entries.map(({id, question, answerMarkdown}, index) => (
        <AccordionItem
          key={id}
          title={question[language]}
          isInitiallyExpanded={isFirstExpanded && index === 0}>
          <MarkdownText markdown={answerMarkdown[language]} />
        </AccordionItem>
      ))}
    </DividedCard>
  );
}
