import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, useRef} from 'react';
import {FlatList, type ListRenderItemInfo, View} from 'react-native';
import {useAds} from '../../hooks/useAds';
import {useNewAnnouncementIds} from '../../hooks/useNewAnnouncementIds';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useScrollToRow} from '../../hooks/useScrollToRow';
import {releaseListOrder} from '../../stores/announcement.store';
import {useFilterStore} from '../../stores/filter.store';
import type {Announcement} from '../../types/announcement.types';
import {KEYBOARD_SCROLL_PROPS} from '../ui/ScreenScrollView';
import {AdBanner} from './AdBanner';
import {AnnouncementCard} from './AnnouncementCard';
import {NewAnnouncementsPill} from './NewAnnouncementsPill';

const CARDS_PER_AD = 8;

interface AnnouncementListProps {
  rows: Announcement[];
  pendingAnnouncements: Announcement[];
  today: string;
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<void>;
}

export function AnnouncementList({
  rows,
  pendingAnnouncements,
  today,
  header,
  emptyState,
  onRefresh,
}: AnnouncementListProps) {
  const listRef = useRef<FlatList<Announcement>>(null);
  const selectedRegions = useFilterStore(state => state.regions);
  const newIds = useNewAnnouncementIds(pendingAnnouncements.length > 0);
  const ads = useAds();
  const refreshControl = useRefreshControl(onRefresh);
  const {scrollToRow, handleScrollToIndexFailed} = useScrollToRow(
    listRef,
    rows,
  );
  useScrollToTop(listRef);

  function showPendingAnnouncements() {
    scrollToRow(pendingAnnouncements[0].id);
    releaseListOrder();
  }

  function renderRow({item, index}: ListRenderItemInfo<Announcement>) {
    const hasAd = ads.length > 0 && (index + 1) % CARDS_PER_AD === 0;
    const adSlotIndex = Math.floor(index / CARDS_PER_AD);
    return (
      <View className="mb-3 gap-3">
        <AnnouncementCard
          announcement={item}
          today={today}
          selectedRegions={selectedRegions}
          isNew={newIds.has(item.id)}
        />
        {hasAd && <AdBanner ad={ads[adSlotIndex % ads.length]} />}
      </View>
    );
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        testID="announcement-list"
        data={rows}
        keyExtractor={announcement => announcement.id}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        refreshControl={refreshControl}
        onScrollToIndexFailed={handleScrollToIndexFailed}
        contentContainerClassName="px-5 pb-3"
        {...KEYBOARD_SCROLL_PROPS}
      />
      {pendingAnnouncements.length > 0 && (
        <NewAnnouncementsPill
          count={pendingAnnouncements.length}
          onPress={showPendingAnnouncements}
        />
      )}
    </View>
  );
}
