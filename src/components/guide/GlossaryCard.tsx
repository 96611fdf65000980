import {View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import type {GlossaryEntry} from '../../types/guide.types';
import {AppText} from '../ui/AppText';
import {DividedCard} from '../ui/DividedCard';

export function GlossaryCard({entries}: {entries: GlossaryEntry[]}) {
  const language = useLanguage();
  const sortedEntries = [...entries].sort((first, second) =>
    first.term[language].localeCompare(second.term[language]),
  );
  return (
    <DividedCard>
      {sortedEntries.map(({term, definition}) => (
        <View key={term.ko} accessible className="gap-0.5 py-3.5">
          <AppText variant="bodyStrong" tone="heading">
            {term[language]}
          </AppText>
          <AppText tone="muted">{definition[language]}</AppText>
        </View>
      ))}
    </DividedCard>
  );
}
