import {useTranslation} from 'react-i18next';
import type {NewsFilter} from '../../types/news.types';
import {Chip} from '../ui/Chip';
import {ChipRow} from '../ui/ChipRow';

const NEWS_FILTERS: NewsFilter[] = [
  'all',
  'policy',
  'subscription',
  'gyeonggi',
];

interface NewsFilterChipsProps {
  selectedFilter: NewsFilter;
  onChange: (filter: NewsFilter) => void;
}

export function NewsFilterChips({
  selectedFilter,
  onChange,
}: NewsFilterChipsProps) {
  const {t} = useTranslation();
  return (
    <ChipRow>
      {NEWS_FILTERS.map(filter => (
        <Chip
          key={filter}
          role="radio"
          label={filter === 'all' ? t('common.all') : t(`news.tags.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
