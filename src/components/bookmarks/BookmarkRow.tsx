import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {FadeOut} from 'react-native-reanimated';
import {findSavedPdf, usePdfStore} from '../../stores/pdf.store';
import {usePrefsStore} from '../../stores/prefs.store';
import type {Bookmark} from '../../types/bookmark.types';
import {AnnouncementCard} from '../announcements/AnnouncementCard';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {removeBookmarkWithUndo} from './removeBookmarkWithUndo';

const REMOVE_ANIMATION = FadeOut.duration(180);

interface BookmarkRowProps {
  bookmark: Bookmark;
  today: string;
}

function RemoveAction({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="-ml-3 mr-5 min-w-20 items-center justify-center gap-1 rounded-card bg-danger-fill px-3 active:opacity-70">
      <Icon name="trash-can-outline" color="danger" />
      <AppText variant="label" tone="danger">
        {t('bookmarks.swipeAction')}
      </AppText>
    </Pressable>
  );
}

export function BookmarkRow({bookmark, today}: BookmarkRowProps) {
  const {t} = useTranslation();
  const {announcement} = bookmark;
  const followedRegions = usePrefsStore(state => state.regions);
  const savedPdf = usePdfStore(state => findSavedPdf(state, announcement.id));
  const handleRemove = () => removeBookmarkWithUndo(bookmark);
  const renderRemoveAction = () => <RemoveAction onPress={handleRemove} />;

  return (
    <Animated.View exiting={REMOVE_ANIMATION}>
      <View className="pb-3">
        <Swipeable
          overshootRight={false}
          renderRightActions={renderRemoveAction}>
          <View className="px-5">
            <AnnouncementCard
              announcement={announcement}
              today={today}
              // An empty selection shows the price of a bookmark outside the followed regions.
              selectedRegions={followedRegions.filter(code =>
                announcement.regions.includes(code),
              )}
              extraBadgeLabel={savedPdf && t('bookmarks.pdfSaved')}
              accessibilityActions={[
                {name: 'remove', label: t('bookmarks.remove')},
              ]}
              onAccessibilityAction={handleRemove}
            />
          </View>
        </Swipeable>
      </View>
    </Animated.View>
  );
}
