# Invented posts of municipal corporations, which only 마이홈 lists, in the format of gh.yaml.
- id: 70001
  provider: 광명도시공사
  title: 광명 소하너울 행복주택 예비입주자 모집공고
  supply_type: happy
  days: [-5, 6, 9]
  complexes:
    - name: 소하너울
      address: 경기도 광명시 소하동 1391
      units:
        - [24A, 청년, 24.7, 30, 45360000, 189000]
- id: 70002
  provider: 용인도시공사
  title: 용인 역북 청년 매입임대주택 입주자 모집공고
  supply_type: purchased
  days: [-11, -2, 10]
  complexes:
    - name: 역북청년채
      address: 경기도 용인시 처인구 역북동 803
      units:
        - [27A, 청년, 27.3, 22, 3000000, 214000]
