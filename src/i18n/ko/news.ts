export const news = {
  tags: {policy: '정책', subscription: '청약', gyeonggi: '경기'},
  justNow: '방금 전',
  minutesAgo: '{{count}}분\u00a0전',
  hoursAgo: '{{count}}시간\u00a0전',
  today: '오늘',
  yesterday: '어제',
  opensBrowser: '브라우저에서 원문을 열어요',
  loadFailed: '뉴스를 불러오지 못했어요',
  noNews: {
    title: '아직 뉴스가 없어요',
    description: '주택 정책과 청약 소식이 나오면 여기에 모아드려요.',
    refresh: '새로고침',
  },
  noTaggedNews: {
    title: '최근 {{tag}} 소식이 없어요',
    description: '다른 주제의 소식을 먼저 살펴보세요.',
    showAll: '전체 뉴스 보기',
  },
  article: {
    source: '출처: {{source}}',
    excerptNotice: '기사의 일부예요. 전체는 원문에 있어요.',
    openOriginal: '원문 보기',
    notFound: '이 뉴스는 목록에서 내려갔어요',
    backToList: '뉴스 목록으로',
  },
};
