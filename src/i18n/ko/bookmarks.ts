export const bookmarks = {
  add: '공고 저장',
  remove: '저장한 공고에서 빼기',
  swipeAction: '삭제',
  swipeHint: '공고를 왼쪽으로 밀면 뺄 수 있어요.',
  added: '공고를 저장했어요',
  addedWithReminders: '저장했어요. 일정이 다가오면 알려드릴게요.',
  enableReminders: '일정 알림 받기',
  removed: '저장한 공고에서 뺐어요',
  undo: '되돌리기',
  pdfSaved: 'PDF 저장됨',
  empty: {
    title: '저장한 공고가 없어요',
    description: '공고 화면에서 책갈피를 누르면 여기에 모아둘게요.',
    action: '공고 둘러보기',
  },
};
