import {useTranslation} from 'react-i18next';
import type {Announcement} from '../../types/announcement.types';
import {openWebLink} from '../../utils/openWebLink';
import {BookmarkButton} from '../bookmarks/BookmarkButton';
import {Button} from '../ui/Button';
import {useIsLargeText} from '../ui/LargeTextContext';

export function DetailFooter({announcement}: {announcement: Announcement}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <BookmarkButton announcement={announcement} />
      <Button
        label={t(isLargeText ? 'detail.applyShort' : 'detail.apply')}
        trailingIcon="open-in-new"
        onPress={() => openWebLink(announcement.sourceUrl)}
        className="flex-1"
      />
    </>
  );
}
