import type {Language} from '../../types/api.types';
import type {Guide} from '../../types/guide.types';
import {createTextMatcher} from '../createTextMatcher';

const MARKDOWN_SYNTAX = /\]\([^)]*\)|[*[]/g;

export type GuideMatches = Pick<Guide, 'faqEntries' | 'glossary'>;

/** Returns the entries that contain every word of `searchText`, in any order. */
export function searchGuide(
  guide: Guide,
  searchText: string,
  language: Language,
): GuideMatches {
  const wordMatchers = searchText.split(/[\s,?]+/).map(createTextMatcher);
  const hasAllWords = (...texts: string[]) =>
    wordMatchers.every(hasWord => texts.some(hasWord));

  return {
    faqEntries: guide.faqEntries.filter(({question, answerMarkdown}) =>
      hasAllWords(
        question[language],
        answerMarkdown[language].replace(MARKDOWN_SYNTAX, ''),
      ),
    ),
    glossary: guide.glossary.filter(({term, definition}) =>
      hasAllWords(term[language], definition[language]),
    ),
  };
}
