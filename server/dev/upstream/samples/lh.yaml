# Invented LH posts, in the format of gh.yaml. A revision takes the next id, so ids are even.
- id: 2015122300090002
  title: 화성 봉담가람 국민임대주택 예비입주자 모집공고
  supply_type: national
  days: [-13, -1, 3]
  complexes:
    - name: 봉담가람 2단지
      address: 경기도 화성시 효행구 봉담읍 상리 712
      units:
        - [29A, 일반, 29.81, 80, 11240000, 132600]
        - [46A, 일반, 46.53, 120, 30180000, 238900]
- id: 2015122300090004
  title: 경기도 전역 청년 전세임대 1순위 입주자 수시모집 공고
  supply_type: jeonse
  days: [-64, -57, 52]
  categories: [청년]
- id: 2015122300090006
  title: 경기도 전역 신혼·신생아 전세임대 Ⅰ 입주자 모집공고
  supply_type: jeonse
  days: [-5, 5, 19]
  categories: [신혼부부·한부모가족]
- id: 2015122300090008
  title: 고양 창릉 S-9블록 공공분양주택 입주자 모집공고
  supply_type: presale
  days: [-10, 0, 5]
  complexes:
    - name: 고양창릉 S-9블록
      address: 경기도 고양시 덕양구 도내동 1104
      units:
        - [59A, 일반, 59.92, 312, 548600000]
        - [74A, 일반, 74.88, 146, 672300000]
        - [84A, 일반, 84.97, 98, 761900000]
- id: 2015122300090010
  title: 김포 마송·양곡 국민임대주택 예비입주자 모집공고
  supply_type: national
  days: [-6, 4, 6]
  revision_tag: 정정공고
  complexes:
    - name: 마송들꽃 3단지
      address: 경기도 김포시 통진읍 마송리 603
      units:
        - [36A, 일반, 36.62, 60, 13570000, 141800]
    - name: 양곡새솔 5단지
      address: 경기도 김포시 양촌읍 양곡리 1317
      units:
        - [46A, 일반, 46.9, 45, 24960000, 203400]
        - [51A, 일반, 51.93, 30, 31420000, 246100]
- id: 2015122300090012
  title: 과천 주암 C-4블록 행복주택 입주자 모집공고
  supply_type: happy
  days: [-1, 9, 12]
  complexes:
    - name: 과천주암 C-4블록
      address: 경기도 과천시 주암동 218
      units:
        - [26A, 청년, 26.95, 164, 64800000, 259200]
        - [46A, 신혼부부·한부모가족, 46.77, 132, 124000000, 496000]
- id: 2015122300090014
  title: 경기북부 신혼·신생아 매입임대주택 Ⅱ 예비입주자 모집공고
  supply_type: purchased
  days: [-9, -2, 7]
  complexes:
    - name: 의정부 민락하임
      address: 경기도 의정부시 민락동 842
      units:
        - [54A, 신혼부부·한부모가족, 54.3, 12, 21800000, 418000]
    - name: 양주 옥정포레
      address: 경기도 양주시 옥정동 1029
      units:
        - [59A, 신혼부부·한부모가족, 59.1, 20, 19400000, 372000]
    - name: 포천 송우다솜
      address: 경기도 포천시 소흘읍 송우리 736
      units:
        - [57A, 신혼부부·한부모가족, 57.6, 8, 12600000, 264000]
- id: 2015122300090016
  title: 안산 선부한울 영구임대주택 예비입주자 모집공고
  supply_type: permanent
  days: [-15, -3, 8]
  complexes:
    - name: 선부한울 1단지
      address: 경기도 안산시 단원구 선부동 1139
      units:
        - [26A, 주거급여수급자, 26.37, 150, 2480000, 49400]
- id: 2015122300090018
  title: 부천 대장 A-11블록 신혼희망타운(공공분양) 입주자 모집공고
  supply_type: presale
  days: [-3, 12, 14]
  complexes:
    - name: 부천대장 A-11블록
      address: 경기도 부천시 오정구 대장동 425
      units:
        - [46A, 신혼부부·한부모가족, 46.86, 184, 372400000]
        - [55A, 신혼부부·한부모가족, 55.94, 426, 443800000]
- id: 2015122300090020
  title: 군포 송정마루 10년 공공임대주택 예비입주자 모집공고
  supply_type: other
  days: [-4, 7, 8]
  complexes:
    - name: 송정마루 4단지
      address: 경기도 군포시 도마교동 471
      units:
        - [59A, 일반, 59.78, 30, 72000000, 548000]
        - [74A, 일반, 74.91, 20, 98000000, 642000]
- id: 2015122300090022
  title: 이천 중리새뜰 행복주택 입주자 추가모집 공고
  supply_type: happy
  days: [-6, 5, 7]
  revision_tag: 취소공고
  complexes:
    - name: 중리새뜰
      address: 경기도 이천시 중리동 528
      units:
        - [26A, 청년, 26.6, 38, 24480000, 112200]
- id: 2015122300090024
  title: 파주 운정물향기 단지 내 희망상가 입점자 모집공고
  supply_type: commercial
  days: [-7, -2, 9]
  complexes:
    - name: 운정물향기 상가
      address: 경기도 파주시 동패동 2147
      units:
        - [104호, 소상공인, 31.5, 1, 8640000, 360000]
- id: 2015122300090026
  title: 동두천 송내푸른 국민임대주택 입주자격 완화 예비입주자 모집공고
  supply_type: national
  days: [-18, -4, 12]
  complexes:
    - name: 송내푸른 2단지
      address: 경기도 동두천시 송내동 708
      units:
        - [39A, 일반, 39.72, 90, 12060000, 118700]
- id: 2015122300090028
  title: 안성 아양햇살 행복주택 예비입주자 모집공고
  supply_type: happy
  days: [-24, -12, -9]
  complexes:
    - name: 아양햇살
      address: 경기도 안성시 옥산동 593
      units:
        - [21A, 청년, 21.8, 50, 16560000, 75900]
- id: 2015122300090030
  title: 여주 교동강변 국민임대주택 예비입주자 모집공고
  supply_type: national
  days: [-39, -27, -25]
  complexes:
    - name: 교동강변
      address: 경기도 여주시 교동 486
      units:
        - [46A, 일반, 46.44, 40, 18930000, 164800]
- id: 2015122300090032
  title: 경기도 전역 고령자 전세임대 입주자 정기모집 공고
  supply_type: jeonse
  days: [-52, -40, -34]
  categories: [고령자]
- id: 2015122300090034
  title: 수원 당수 B-6블록 공공분양주택 잔여세대 입주자 모집공고
  supply_type: presale
  days: [-45, -35, -33]
  complexes:
    - name: 수원당수 B-6블록
      address: 경기도 수원시 권선구 당수동 519
      units:
        - [74A, 일반, 74.79, 23, 498700000]
- id: 2015122300090036
  title: 가평 읍내잣고을 영구임대주택 입주자 모집공고
  supply_type: permanent
  days: [-71, -60, -56]
  complexes:
    - name: 읍내잣고을
      address: 경기도 가평군 가평읍 읍내리 874
      units:
        - [24A, 고령자, 24.83, 44, 2310000, 46000]
- id: 2015122300090038
  title: 경기 광주 역동너른 통합공공임대주택 입주자 모집공고
  supply_type: integrated
  days: [-2, 15, 18]
  complexes:
    - name: 역동너른
      address: 경기도 광주시 역동 362
      units:
        - [36A, 청년, 36.45, 88, 17760000, 168400]
        - [56A, 일반, 56.82, 104, 35280000, 291600]
- id: 2015122300090040
  title: 수원 호매실버들 국민임대주택 예비입주자 모집공고
  supply_type: national
  days: [-8, 2, 4]
  complexes:
    - name: 호매실버들 7단지
      address: 경기도 수원시 권선구 호매실동 1428
      units:
        - [36A, 일반, 36.86, 100, 19650000, 187300]
        - [46A, 일반, 46.79, 70, 38420000, 279500]
