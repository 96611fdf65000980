import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {FollowedSelection} from '../../types/prefs.types';
import {Button} from '../ui/Button';
import {ListRow, type ListRowProps} from '../ui/ListRow';
import {Sheet} from '../ui/Sheet';
import {MatchCount} from './MatchCount';

interface FollowedRowProps
  extends Pick<ListRowProps, 'icon' | 'title' | 'description'> {
  selection: FollowedSelection;
  /** The picker. Its changes apply immediately, so dismissing the sheet loses nothing. */
  children: ReactNode;
}

export function FollowedRow({
  selection,
  children,
  ...rowProps
}: FollowedRowProps) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet() {
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={rowProps.title}
        footer={
          <View className="flex-1 gap-2">
            <MatchCount selection={selection} />
            <Button label={t('settings.done')} onPress={closeSheet} />
          </View>
        }>
        {children}
      </Sheet>
    </>
  );
}
