# Invented GH posts.
# days: posted date, first and last application day, as offsets from today in Korean time.
# units: type, category, area in m², count, deposit or sale price, monthly rent.
- id: 9101
  title: 수원 광교호수마루 경기행복주택 예비입주자 모집공고
  supply_type: happy
  days: [-12, -2, 0]
  complexes:
    - name: 광교호수마루
      address: 경기도 수원시 영통구 원천동 612
      units:
        - [16A, 대학생, 16.72, 24, 25000000, 104000]
        - [26A, 청년, 26.48, 68, 47600000, 198330]
        - [26B, 고령자, 26.91, 12, 53200000, 221660]
        - [44A, 신혼부부·한부모가족, 44.35, 36, 88000000, 366660]
- id: 9102
  title: 남양주 다산물빛마을 통합공공임대주택 입주자 모집공고
  supply_type: integrated
  days: [-11, -1, 2]
  complexes:
    - name: 다산물빛마을
      address: 경기도 남양주시 다산동 6214
      units:
        - [31A, 청년, 31.84, 112, 18420000, 162300]
        - [46A, 신혼부부·한부모가족, 46.72, 148, 31560000, 247680]
        - [46B, 고령자, 46.15, 40, 30840000, 241200]
        - [59A, 일반, 59.93, 96, 48300000, 352440]
- id: 9103
  title: 하남 감일솔숲 경기행복주택 입주자 추가모집 공고
  supply_type: happy
  days: [-9, 0, 3]
  revision_tag: 정정공고
  complexes:
    - name: 감일솔숲
      address: 경기도 하남시 감이동 487
      units:
        - [21A, 청년, 21.63, 32, 44880000, 187000]
        - [36A, 신혼부부·한부모가족, 36.57, 45, 80800000, 336660]
        - [44A, 신혼부부·한부모가족, 44.81, 28, 99200000, 413330]
- id: 9104
  title: 안양 평촌느티울 장기전세주택 예비입주자 모집공고
  supply_type: long_term_jeonse
  days: [-10, -1, 4]
  complexes:
    - name: 평촌느티울
      address: 경기도 안양시 동안구 관양동 1742
      units:
        - [59A, 일반, 59.87, 34, 268000000]
        - [74A, 일반, 74.62, 21, 324000000]
        - [84A, 일반, 84.95, 15, 371000000]
- id: 9105
  title: 청년 매입임대주택 예비입주자 모집공고(수원·용인·화성)
  supply_type: purchased
  days: [-8, -1, 6]
  complexes:
    - name: 수원 매탄다온하우스
      address: 경기도 수원시 영통구 매탄동 1218
      units:
        - [24A, 청년, 24.18, 14, 2000000, 286400]
    - name: 용인 구갈해든빌
      address: 경기도 용인시 기흥구 구갈동 598
      units:
        - [28A, 청년, 28.64, 11, 2000000, 271900]
    - name: 화성 진안라온채
      address: 경기도 화성시 병점구 진안동 877
      units:
        - [31A, 청년, 31.02, 18, 2000000, 243500]
- id: 9106
  title: 연천 전곡한여울 경기행복주택 입주자 상시모집 공고(입주자격 완화)
  supply_type: happy
  days: [-48, -41, null]
  complexes:
    - name: 전곡한여울
      address: 경기도 연천군 전곡읍 은대리 1325
      units:
        - [25A, 청년, 25.74, 19, 14960000, 68560]
        - [36A, 신혼부부·한부모가족, 36.22, 8, 24800000, 113660]
- id: 9107
  title: 경기행복주택 예비입주자 통합 모집공고(5개 지구)
  supply_type: happy
  days: [-2, 8, 10]
  complexes:
    - name: 수원 고등나래
      address: 경기도 수원시 팔달구 고등동 341
      units:
        - [21A, 대학생, 21.35, 15, 35360000, 147330]
        - [26A, 청년, 26.77, 42, 46800000, 195000]
        - [36A, 신혼부부·한부모가족, 36.49, 20, 71200000, 296660]
    - name: 성남 판교이음
      address: 경기도 성남시 수정구 시흥동 329
      units:
        - [16A, 청년, 16.94, 55, 42480000, 177000]
        - [26A, 고령자, 26.31, 10, 69160000, 288160]
    - name: 화성 동탄여울
      address: 경기도 화성시 동탄구 영천동 714
      units:
        - [24A, 청년, 24.56, 60, 36720000, 153000]
        - [44A, 신혼부부·한부모가족, 44.68, 48, 73600000, 306660]
    - name: 의왕 부곡새터
      address: 경기도 의왕시 삼동 623
      units:
        - [22A, 청년, 22.13, 18, 33120000, 138000]
    - name: 파주 금촌해솔
      address: 경기도 파주시 금촌동 1051
      units:
        - [25A, 청년, 25.42, 22, 23040000, 96000]
        - [25B, 주거급여수급자, 25.88, 6, 19200000, 80000]
- id: 9108
  title: 평택 고덕들녘 국민임대주택 예비입주자 모집공고
  supply_type: national
  days: [-7, 3, 5]
  complexes:
    - name: 고덕들녘
      address: 경기도 평택시 고덕동 1936
      units:
        - [33A, 일반, 33.78, 60, 16840000, 158200]
        - [46A, 일반, 46.91, 85, 34720000, 251600]
        - [51A, 일반, 51.64, 30, 43150000, 298400]
- id: 9109
  title: 성남 위례한빛 통합공공임대주택 입주자 모집공고
  supply_type: integrated
  days: [0, 11, 14]
  complexes:
    - name: 위례한빛
      address: 경기도 성남시 수정구 창곡동 583
      units:
        - [29A, 청년, 29.66, 84, 26380000, 214700]
        - [39A, 고령자, 39.42, 36, 35910000, 276300]
        - [55A, 신혼부부·한부모가족, 55.78, 120, 58240000, 412900]
- id: 9110
  title: 의정부 고산늘봄 영구임대주택(고령자복지주택) 입주자 모집공고
  supply_type: permanent
  days: [-9, 1, 5]
  complexes:
    - name: 고산늘봄
      address: 경기도 의정부시 고산동 962
      units:
        - [26A, 고령자, 26.54, 72, 2610000, 51900]
        - [31A, 고령자, 31.27, 28, 3080000, 61200]
- id: 9111
  title: 광명 철산어울림 단지 내 상가 임차인 모집공고
  supply_type: commercial
  days: [-4, 6, 7]
  complexes:
    - name: 철산어울림 상가
      address: 경기도 광명시 철산동 642
      units:
        - [101호, 소상공인, 32.4, 1, 18600000, 775000]
        - [102호, 소상공인, 41.85, 1, 23900000, 995800]
- id: 9112
  title: 기존주택 매입임대 예비입주자 정기 모집공고(경기도 전역)
  supply_type: purchased
  days: [-1, 13, 17]
  categories: [일반, 고령자]
- id: 9113
  title: 부천 고령자 돌봄형 매입임대주택 입주자 모집공고
  supply_type: purchased
  days: [-3, null, null]
  complexes:
    - name: 심곡온마을
      address: 경기도 부천시 원미구 심곡동 392
      units:
        - [34A, 고령자, 34.16, 16, 4800000, 192000]
- id: 9114
  title: 오산 세교누리 단지 내 상가 임차인 수시 모집공고
  supply_type: commercial
  days: [-20, -13, 18]
  has_pdf: false
  complexes:
    - name: 세교누리 상가
      address: 경기도 오산시 궐동 731
      units:
        - [103호, 소상공인, 28.9, 1, 9800000, 408300]
- id: 9115
  title: 고양 삼송별마루 경기행복주택 예비입주자 모집공고
  supply_type: happy
  days: [-14, -3, -1]
  complexes:
    - name: 삼송별마루
      address: 경기도 고양시 덕양구 삼송동 358
      units:
        - [21A, 청년, 21.92, 40, 36000000, 150000]
        - [36A, 신혼부부·한부모가족, 36.84, 25, 67200000, 280000]
- id: 9116
  title: 시흥 장현솔내 국민임대주택 예비입주자 모집공고
  supply_type: national
  days: [-31, -20, -18]
  complexes:
    - name: 장현솔내
      address: 경기도 시흥시 장현동 654
      units:
        - [37A, 일반, 37.55, 70, 21300000, 184500]
        - [46A, 일반, 46.38, 50, 36900000, 262100]
- id: 9117
  title: 양평 공흥물소리 경기행복주택 입주자 모집공고
  supply_type: happy
  days: [-58, -47, -44]
  complexes:
    - name: 공흥물소리
      address: 경기도 양평군 양평읍 공흥리 918
      units:
        - [22A, 청년, 22.47, 26, 17280000, 79200]
- id: 9118
  title: 구리 갈매숲길 장기전세주택 입주자 모집공고
  supply_type: long_term_jeonse
  days: [-83, -72, -70]
  complexes:
    - name: 갈매숲길
      address: 경기도 구리시 갈매동 627
      units:
        - [59A, 일반, 59.71, 44, 236000000]
