# Invented advertisers, in the format of ADS_FILE.
items:
  - id: moving
    advertiser: 사뿐이사
    headline: 원룸 이사, 사진 세 장이면 견적 끝
    description: 경기 전역 소형 이사 비용을 한 번에 비교해 보세요.
    url: https://example.com/moving
  - id: cleaning
    advertiser: 말끔한집
    headline: 입주 청소는 열쇠 받는 날에 맞춰서
    description: 공공임대 입주 세대는 첫 예약을 10% 할인해 드려요.
    url: https://example.com/cleaning
  - id: furniture
    advertiser: 한뼘가구
    headline: 8평에도 쏙 들어가는 수납 침대
    description: 평면도를 올리면 가구 배치를 무료로 제안해 드려요.
    url: https://example.com/furniture
