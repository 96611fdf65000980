# Sample conditions and documents for each applicant category. They are not legal guidance.
common_documents:
  - { name: 주민등록표등본, note: 공고일 이후에 세대원 전체가 나오도록 발급 }
  - { name: 가족관계증명서, note: 신청자 본인 기준의 상세 증명서 }
  - { name: 개인정보 수집·이용 및 제3자 제공 동의서, note: 세대원 전원이 서명 }
  - { name: 금융정보 등 제공 동의서, note: 세대원 전원이 서명 }
  - { name: 자산 보유 사실확인서, note: 임차보증금과 분양권을 빠짐없이 기재 }

categories:
  대학생:
    conditions:
      - 대학에 다니고 있거나 다음 학기에 입학 또는 복학할 예정인 무주택자일 것
      - 혼인 중이 아닐 것
      - 본인과 부모의 월평균소득 합계가 전년도 도시근로자 가구원수별 월평균소득의 100% 이하일 것
      - 본인의 총자산이 10,800만원 이하이고 자동차를 소유하지 않을 것
    documents:
      - { name: 재학증명서, note: 대학생만 제출, is_conditional: true }
  청년:
    conditions:
      - 공고일 현재 만 19세 이상 만 39세 이하인 무주택자일 것
      - 혼인 중이 아닐 것
      - 월평균소득이 전년도 도시근로자 가구원수별 월평균소득의 100% 이하일 것(1인 가구는 120%)
      - 총자산이 25,100만원 이하이고 자동차가액이 4,542만원 이하일 것
    documents:
      - { name: 혼인관계증명서, note: 청년과 신혼부부만 제출, is_conditional: true }
      - { name: 건강보험 자격득실 확인서, note: 직장 소재지로 신청하는 경우 제출, is_conditional: true }
  신혼부부·한부모가족:
    conditions:
      - 혼인 기간이 7년 이내이거나 만 6세 이하 자녀를 둔 무주택세대구성원일 것
      - 예비신혼부부는 입주 전까지 혼인 사실을 증명할 것
      - 세대의 월평균소득이 전년도 도시근로자 가구원수별 월평균소득의 100% 이하일 것(맞벌이는 120%)
      - 세대의 총자산이 34,500만원 이하이고 자동차가액이 4,542만원 이하일 것
    documents:
      - { name: 혼인관계증명서, note: 청년과 신혼부부만 제출, is_conditional: true }
      - { name: 임신진단서, note: 태아를 가구원 수에 넣는 경우 제출, is_conditional: true }
  고령자:
    conditions:
      - 공고일 현재 만 65세 이상인 무주택세대구성원일 것
      - 세대의 월평균소득이 전년도 도시근로자 가구원수별 월평균소득의 100% 이하일 것
      - 세대의 총자산이 34,500만원 이하이고 자동차가액이 4,542만원 이하일 것
    documents:
      - { name: 위임장, note: 대리인이 방문하여 신청하는 경우 제출, is_conditional: true }
  주거급여수급자:
    conditions:
      - 공고일 현재 무주택세대구성원일 것
      - 주거급여 수급권자 또는 수급자일 것
    documents:
      - { name: 수급자 증명서, note: 주거급여수급자만 제출, is_conditional: true }
  일반:
    conditions:
      - 공고일 현재 성년인 무주택세대구성원일 것
      - 세대의 월평균소득이 전년도 도시근로자 가구원수별 월평균소득의 70% 이하일 것(1인 가구는 90%)
      - 세대의 총자산이 34,500만원 이하이고 자동차가액이 4,542만원 이하일 것
    documents:
      - { name: 청약통장 순위확인서, note: 납입 횟수로 가점을 받는 경우 제출, is_conditional: true }
  소상공인:
    conditions:
      - 공고일 현재 만 19세 이상인 개인 또는 법인일 것
      - 계약 후 3개월 안에 직접 영업을 시작할 것
    documents:
      - { name: 사업자등록증 사본, note: 이미 사업을 하고 있는 경우 제출, is_conditional: true }
