export const reminders = {
  title: '일정 알림',
  description: '저장한 공고의 접수·마감·발표일',
  needsPermission: '알림을 허용하면 받을 수 있어요',
  upcoming: '다가오는 일정 알림',
  inactive: '일정 알림이 꺼져 있어요 – 알림 켜기',
  schedulingFailed: '일정 알림을 예약하지 못했어요',
  triggerTime: '{{date}}에 알림',
  // A date can change while the app is closed, so each text states the published plan.
  events: {
    opening: '{{when}} 접수 시작 예정',
    deadline: '{{when}} 마감 예정',
    shortlist_result: '{{when}} 서류 제출 대상자 발표 예정',
    final_result: '{{when}} 당첨자 발표 예정',
  },
  today: '오늘',
  tomorrow: '내일',
};
