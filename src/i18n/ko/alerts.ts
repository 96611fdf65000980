export const alerts = {
  title: '알림',
  buttonWithUnread: '알림, 읽지 않은 공고 {{count}}건',
  channelName: '새 공고',
  editPrefs: '관심 조건 바꾸기',
  sections: {unread: '읽지 않음 {{count}}', read: '최근 공고 {{count}}'},
  markAllRead: '모두 읽음',
  disabled: '새 공고 알림이 꺼져 있어요 – 알림 켜기',
  empty: {
    title: '조건에 맞는 최근 공고가 없어요',
    description: '새 공고가 올라오면 여기에 모아드려요.',
  },
  banner: {
    label: '새 공고 알림',
    sender: '집까치',
    showOthers: '{{count}}건 더 보기',
  },
  invalidNotification: '이 알림의 공고를 열 수 없어요. 목록에서 찾아 주세요.',
};
