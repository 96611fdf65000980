export const onboarding = {
  progress: '{{stepCount}}단계 중 {{stepNumber}}단계',
  skip: '건너뛰기',
  notNow: '나중에',
  welcome: {
    title: '경기도 공공임대 소식,\n집까치가 먼저 알려드려요',
    description: '가입 없이, 원하는 지역과 유형만.',
    start: '시작하기',
  },
  regions: {
    title: '어느 지역의 공고를\n받아볼까요?',
    description: '여러 곳을 고를 수 있어요.',
    nextWithAll: '전체 지역 · 다음',
    nextWithCount: '{{count}}곳 선택 · 다음',
  },
  supplyTypes: {
    title: '어떤 집을\n찾고 있나요?',
    description: '잘 모르겠다면 전체로 시작해도 좋아요.',
    nextWithAll: '전체 유형 · 다음',
    nextWithCount: '{{count}}개 선택 · 다음',
  },
  permission: {
    title: '새 공고가 올라오면\n바로 알려드릴게요',
    description: '접수 기간이 사흘뿐인 공고도 많아요.',
    allow: '알림 받기',
  },
  examples: {
    label: '알림 예시',
    pushTitle: '{{region}} {{supplyType}} 새 공고',
    pushBody: '공고 제목과 접수 기간을 바로 확인해요',
    reminderTitle: '내일 접수 시작 예정이에요',
    reminderBody: '저장한 공고는 접수 일정도 챙겨드려요',
  },
};
