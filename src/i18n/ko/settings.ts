export const settings = {
  title: '설정',
  alerts: '새 공고 알림',
  saving: '알림 설정을 저장하는 중',
  done: '완료',
  regions: {title: '관심 지역', all: '전체 지역'},
  supplyTypes: {title: '관심 유형', all: '전체 유형'},
  namesAndOthers: '{{names}} 외 {{count}}',
  quietHours: {
    title: '밤에는 조용히',
    description: '밤 10시 이후 알림은 아침\u00a08시에',
  },
  matchCount: '최근 {{dayCount}}일간 공고 {{count}}건',
  notices: {
    blocked: '알림이 차단돼 있어요 – 시스템 설정 열기',
    tokenUnavailable: '알림을 켜지 못했어요 – 다시 시도',
    unsynced: '알림 설정이 아직 적용되지 않았어요 – 다시 시도',
  },
  blockedToast: {
    message: '시스템 설정에서 알림을 허용해 주세요.',
    action: '설정 열기',
  },
  supplyTypeDescriptions: {
    all: '모든 유형의 공고를 받아요',
    happy: '청년·신혼부부·고령자를 위한 임대주택',
    national: '소득이 낮은 무주택 가구가 오래 사는 집',
    purchased: '공공기관이 사들여 싸게 빌려주는 집',
    jeonse: '내가 찾은 집을 공공기관이 대신 전세 계약',
    integrated: '소득에 따라 임대료가 달라지는 임대주택',
    permanent: '기초생활수급자 등을 위한 저렴한 임대주택',
    long_term_jeonse: '월세 없이 보증금만 내고 오래 사는 집',
    presale: '공공기관이 지어 파는 집으로 내 집 마련',
    commercial: '공공주택 단지 등에서 빌려주는 가게 자리',
    other: '위 유형에 속하지 않는 모집공고',
  },
  language: {
    title: '언어',
    options: {device: '기기 설정에 맞춤', ko: '한국어', en: 'English'},
  },
  version: '앱 버전',
  disclaimer: {
    title: '공공기관의 공식 앱이 아니에요',
    description:
      '집까치는 공공기관과 관계가 없어요. 공개된 공고를 모아 보여드리니, 신청과 최종 확인은 공식 사이트에서 해 주세요.',
  },
  about: {
    title: '비공식 앱 안내 · 데이터 출처',
    privacy: {
      title: '저장한 내용은 이 기기에만 있어요',
      description:
        '알림을 켜면 알림 수신용 기기 번호, 기기 종류, 언어, 알림 설정만 서버에 저장해요.',
    },
    groups: {
      announcements: {
        title: '모집공고',
        credit:
          '출처: 경기주택도시공사(GH), 한국토지주택공사(LH), 국토교통부 마이홈포털. LH와 마이홈 자료는 공공데이터포털에서 받아요.',
      },
      prices: {
        title: '실거래가',
        credit: '출처: 국토교통부. 공공데이터포털에서 받아요.',
      },
      news: {
        title: '뉴스',
        credit: '기사의 저작권은 각 발행 기관에 있어요.',
      },
    },
    sources: {
      gh_rental: 'GH 청약센터 임대주택',
      gh_purchased: 'GH 청약센터 매입임대',
      gh_commercial: 'GH 청약센터 임대상가',
      lh: 'LH 청약플러스',
      myhome_rental: '마이홈 공공임대',
      myhome_sale: '마이홈 공공분양',
      molit_prices: '국토교통부 아파트 실거래가',
      molit_news: '국토교통부 보도자료',
      gyeonggi_news: '경기도 보도자료',
    },
    states: {ok: '정상', failing: '수집 지연', not_configured: '수집 안 함'},
    lastSuccess: '마지막 확인 {{time}}',
    noSuccess: '아직 가져온 적이 없어요',
    loadFailed: '수집 상태를 불러오지 못했어요 – 다시 시도',
  },
};
