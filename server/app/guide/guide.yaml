# The Guide tab's content. To update it without an app release, edit a copy, raise `version`
# and set GUIDE_FILE to the copy. The format is defined in definition.py and schemas.py.
#
# Each limit is written once, under `limitRules`. Texts refer to it through placeholders:
#   ${car}  ${size_uplift_<household size>}  ${child_uplift_<child count>}
#   ${<program id>_assets}  ${<program id>_percent}  ${<program id>_dual_percent}
#   ${<program id>_income_<household size>}  ${<program id>_dual_income_<household size>}
#
# Markdown does not close emphasis between punctuation and a letter. Keep a Korean particle
# inside it: write **100%를**, not **100%**를.

# YYYYMMDD and a two-digit serial number. The app shows the highest version that it has.
version: 2027010901
reviewedOn: 2027-01-09

childCountHint:
  ko: 임신 중이거나 2023년 3월 28일 이후 태어난 자녀가 있나요? 있다면 태아를 포함한 미성년 자녀 수를 고르세요.
  en: Are you expecting, or was a child born on or after March 28, 2023? If so, count all your minor and unborn children.

limitRules:
  # Percentage points, by household size.
  sizeUpliftPoints: { 1: 20, 2: 10 }
  # Percentage points for 0, 1, and 2 or more qualifying children.
  childUpliftPoints: [0, 10, 20]

  # Announcements often print the 1- and 2-person rows with the size uplift. These are without it.
  incomeTables:
    urban:
      name:
        ko: 도시근로자 월평균소득
        en: Urban worker average income
      effectiveFrom: 2026-02-27
      source:
        ko: 2025년 소득 통계, LH·SH 입주자 모집공고
        en: 2025 income statistics, as printed in LH and SH announcements
      monthlyKrw: [3_813_363, 5_866_270, 8_168_429, 8_802_202, 9_326_985]
      additionalPersonKrw: 579_278
      pooledMonthlyKrw: 7_533_763
    median:
      name:
        ko: 기준 중위소득
        en: Standard median income
      effectiveFrom: 2027-01-01
      source:
        ko: 보건복지부 고시 제2026-157호
        en: Ministry of Health and Welfare Notice 2026-157
      monthlyKrw: [2_736_042, 4_480_645, 5_718_091, 6_929_885, 8_063_019, 9_129_201]
      additionalPersonKrw: 1_023_464

  # For 0, 1, and 2 or more qualifying children. Copy the printed values: the uplifted limits
  # are not exact multiples of the first.
  assetTable:
    name:
      ko: 자산·자동차 기준
      en: Asset and car limits
    effectiveFrom: 2026-02-27
    source:
      ko: 2026년 LH·SH 입주자 모집공고
      en: LH and SH announcements of 2026
    classesKrw:
      student: [108_000_000, 119_000_000, 130_000_000]
      youth: [251_000_000, 276_000_000, 301_000_000]
      standard: [345_000_000, 379_000_000, 413_000_000]
      permanent: [245_000_000, 270_000_000, 294_000_000]
      newlywed_ii: [362_000_000, 396_000_000, 431_000_000]
      hope_town: [362_000_000, 397_000_000, 431_000_000]
      presale: [215_500_000, 237_050_000, 258_600_000]
    carKrw: [45_420_000, 49_960_000, 54_510_000]

  # Percentages are for 3 or more persons, before any uplift.
  programs:
    - id: happy_youth
      supplyTypes: [happy]
      name: { ko: 청년, en: Youth }
      note:
        ko: 세대주가 아니라면 본인 소득만 봐요. 이때 자녀가 없다면 1인 가구 기준을 확인하세요.
        en: If you are not the household head, only your own income counts. In that case, use the 1-person limit unless you have a child.
      incomeTable: urban
      incomePercent: 100
      assetClass: youth
    - id: happy_newlywed
      supplyTypes: [happy]
      name: { ko: 신혼부부·한부모, en: Newlyweds and single parents }
      incomeTable: urban
      incomePercent: 100
      dualIncomePercent: 120
      assetClass: standard
      minHouseholdSize: 2
    - id: happy_student
      supplyTypes: [happy]
      name: { ko: 대학생, en: Students }
      note:
        ko: 소득과 가구원 수는 본인과 부모님을 합쳐서 보고, 자산은 본인 것만 봐요.
        en: Income and household size cover you and your parents. Only your own assets count.
      incomeTable: urban
      incomePercent: 100
      assetClass: student
      carRule: prohibited
    - id: happy_elderly
      supplyTypes: [happy]
      name: { ko: 고령자, en: Elderly }
      incomeTable: urban
      incomePercent: 100
      assetClass: standard
    - id: happy_worker
      supplyTypes: [happy]
      name: { ko: 산업단지 근로자, en: Industrial complex workers }
      incomeTable: urban
      incomePercent: 100
      dualIncomePercent: 120
      assetClass: standard

    - id: national
      supplyTypes: [national]
      name: { ko: 전용 60m² 이하, en: Units up to 60 m² }
      note:
        ko: 전용 50m² 미만은 소득이 더 낮은 가구를 먼저 뽑기도 해요.
        en: Under 50 m², some announcements select lower-income households first.
      incomeTable: urban
      incomePercent: 70
      assetClass: standard

    - id: integrated_general
      supplyTypes: [integrated]
      name: { ko: 일반공급, en: General supply }
      note:
        ko: 맞벌이 기준은 신혼부부 자격으로 신청할 때만 적용돼요.
        en: A dual-income limit applies only if you apply as newlyweds.
      incomeTable: median
      incomePercent: 150
      dualIncomePercent: 180
      assetClass: standard
    - id: integrated_priority
      supplyTypes: [integrated]
      name: { ko: 우선공급, en: Priority supply }
      incomeTable: median
      incomePercent: 100
      assetClass: standard

    - id: permanent_rank1
      supplyTypes: [permanent]
      name: { ko: 1순위 장애인·국가유공자 등, en: 'Rank 1: disabled people, veterans and others' }
      note:
        ko: 생계·의료급여 수급자는 수급 자격으로 1순위가 돼요.
        en: Recipients of livelihood or medical benefits are rank 1 by that status.
      incomeTable: urban
      incomePercent: 70
      assetClass: permanent
    - id: permanent_general
      supplyTypes: [permanent]
      name: { ko: 2순위 일반, en: 'Rank 2: general' }
      incomeTable: urban
      incomePercent: 50
      assetClass: permanent
    - id: permanent_disabled
      supplyTypes: [permanent]
      name: { ko: 2순위 장애인, en: 'Rank 2: disabled people' }
      incomeTable: urban
      incomePercent: 100
      assetClass: permanent

    - id: purchased_youth_rank2
      # In purchased and jeonse rentals, children raise the asset limits but not the income limit.
      <<: &purchased_rules
        supplyTypes: [purchased, jeonse]
        incomeTable: urban
        hasChildIncomeUplift: false
      name: { ko: 청년 2순위, en: 'Youth, rank 2' }
      note:
        ko: 본인과 부모님의 소득·자산을 합쳐서 봐요. 가구원 수도 본인과 부모님만 세요.
        en: Income, assets and household size cover only you and your parents.
      incomePercent: 100
      assetClass: standard
      maxHouseholdSize: 3
    - id: purchased_youth_rank3
      <<: *purchased_rules
      name: { ko: 청년 3순위, en: 'Youth, rank 3' }
      note:
        ko: 가족과 함께 살아도 본인의 소득·자산만 1인 가구 기준으로 봐요.
        en: Even if you live with family, only your own income and assets count, as one person.
      incomePercent: 100
      assetClass: youth
      isApplicantOnly: true
    - id: purchased_newlywed_i
      <<: *purchased_rules
      name: { ko: 신혼·신생아 I, en: Newlywed and newborn I }
      incomePercent: 70
      dualIncomePercent: 90
      assetClass: standard
      minHouseholdSize: 2
    - id: purchased_newlywed_ii
      <<: *purchased_rules
      name: { ko: 신혼·신생아 II, en: Newlywed and newborn II }
      incomePercent: 130
      dualIncomePercent: 200
      assetClass: newlywed_ii
      carRule: assets_only
      minHouseholdSize: 2
    - id: purchased_multichild
      <<: *purchased_rules
      name: { ko: 다자녀, en: Two or more children }
      incomePercent: 70
      assetClass: standard
      minHouseholdSize: 3
    - id: purchased_general
      <<: *purchased_rules
      name: { ko: 일반 2순위, en: 'General, rank 2' }
      note:
        ko: 생계·의료급여 수급자와 지원 대상 한부모가족은 그 자격으로 1순위가 돼요.
        en: Livelihood or medical benefit recipients and supported single parents are rank 1 by that status.
      incomePercent: 50
      assetClass: permanent
    - id: purchased_disabled
      <<: *purchased_rules
      name: { ko: 일반 2순위 장애인, en: 'General, rank 2: disabled people' }
      incomePercent: 100
      assetClass: permanent

    - id: presale_general
      <<: &presale_rules
        supplyTypes: [presale]
        note:
          ko: 추첨공급은 맞벌이라면 200%까지 가능해요. 우선공급은 기준이 더 낮을 수 있어요.
          en: The lottery share accepts dual incomes up to 200%. The priority share can have a lower limit.
        incomeTable: urban
        hasPooledIncome: true
        assetClass: presale
        isRealEstateOnly: true
      name: { ko: 일반공급 전용 60m² 이하, en: General supply up to 60 m² }
      incomePercent: 100
      dualIncomePercent: 140
    - id: presale_newlywed
      <<: *presale_rules
      name: { ko: 신혼부부·생애최초 특별공급, en: Newlyweds and first-time buyers }
      incomePercent: 130
      dualIncomePercent: 140
      minHouseholdSize: 2
    - id: presale_newborn
      <<: *presale_rules
      name: { ko: 신생아 특별공급, en: Households with a newborn }
      incomePercent: 140
      dualIncomePercent: 150
      minHouseholdSize: 2
    - id: presale_multichild
      <<: *presale_rules
      name: { ko: 다자녀·노부모부양 특별공급, en: Several children or dependent parents }
      incomePercent: 120
      dualIncomePercent: 130
      minHouseholdSize: 2
    - id: presale_hope_town
      <<: *presale_rules
      name: { ko: 신혼희망타운, en: Newlywed Hope Town }
      incomePercent: 130
      dualIncomePercent: 140
      assetClass: hope_town
      isRealEstateOnly: false
      carRule: assets_only
      minHouseholdSize: 2

faqEntries:
  - id: income-before-tax
    topic: income
    question:
      ko: 소득은 세전 금액으로 보나요?
      en: Is income measured before tax?
    answerMarkdown:
      ko: |
        네. 통장에 들어오는 돈이 아니라 **세금을 떼기 전 월평균 금액을** 봐요.

        월급뿐 아니라 사업, 임대, 이자, 연금 소득도 더해요. 공급 기관이 공적 자료로 직접 조회해요.
      en: |
        Yes. What counts is your **monthly average before tax**, not your take-home pay.

        Business, rental, interest and pension income are added to wages. The provider looks them up in official records.
  - id: income-of-parents
    topic: income
    question:
      ko: 부모님 소득도 합산하나요?
      en: Does my parents' income count?
    answerMarkdown:
      ko: |
        보통은 **주민등록등본에 함께 올라 있으면** 합산해요. 청년과 대학생은 달라요.

        - 행복주택 청년: 세대주가 아니면 본인 소득만 봐요.
        - 행복주택 대학생: 따로 살아도 부모님 소득을 합산해요.
        - 청년 매입·전세임대: 2순위는 부모님과 합산하고, 3순위는 본인만 봐요.
      en: |
        Usually it does **if they are on your resident register**. The rules differ for young people.

        - Happy housing, youth: only your own income, unless you are the household head.
        - Happy housing, students: your parents' income counts even if you live apart.
        - Youth purchased and jeonse rentals: rank 2 includes your parents, and rank 3 does not.
  - id: income-one-person
    topic: income
    question:
      ko: 1인 가구 기준은 얼마인가요?
      en: What is the limit if I live alone?
    answerMarkdown:
      ko: |
        세전 월평균소득이 아래 금액 이하여야 해요. 1인 가구 가산이 이미 들어간 금액이에요.

        - 행복주택 청년: **${happy_youth_income_1}**
        - 국민임대: **${national_income_1}**
        - 통합공공임대 일반공급: **${integrated_general_income_1}**
        - 영구임대 2순위 일반: **${permanent_general_income_1}**
      en: |
        Your monthly income before tax must not exceed these amounts. They already include the 1-person uplift.

        - Happy housing, youth: **${happy_youth_income_1}**
        - National rental: **${national_income_1}**
        - Integrated rental, general supply: **${integrated_general_income_1}**
        - Permanent rental, rank 2 general: **${permanent_general_income_1}**
  - id: income-percentage
    topic: income
    question:
      ko: ‘월평균소득 ${national_percent} 이하’는 무슨 뜻인가요?
      en: What does “${national_percent} of average income” mean?
    answerMarkdown:
      ko: |
        가구원 수가 같은 도시근로자 가구의 전년도 평균 소득에 그 비율을 곱한 금액이 상한이라는 뜻이에요. 국민임대 3인 가구라면 **월 ${national_income_3}** 이하예요.

        통합공공임대는 도시근로자 소득 대신 **기준 중위소득을** 써요. 그래서 비율이 아니라 금액으로 비교해야 해요.
      en: |
        The limit is that share of last year's average income for urban worker households of your size. For three people in a national rental, it is **${national_income_3} a month**.

        Integrated rentals use the **standard median income** instead, so compare amounts rather than percentages.
  - id: income-small-household
    topic: income
    question:
      ko: 1~2인 가구는 기준이 더 넉넉한가요?
      en: Do small households get a higher percentage?
    answerMarkdown:
      ko: |
        네. 공공임대는 소득 비율에 **1인 가구는 ${size_uplift_1}, 2인 가구는 ${size_uplift_2}를** 더해 줘요. 공공분양에는 이 가산이 없어요.

        공고문의 표에는 이미 더해진 금액이 적힌 경우가 많으니 두 번 더하지 마세요.
      en: |
        Yes. Public rentals add **${size_uplift_1} for one person and ${size_uplift_2} for two**. Presales have no such uplift.

        The table in an announcement often includes it already, so do not add it twice.
  - id: income-dual
    topic: income
    question:
      ko: 맞벌이 부부는 기준이 다른가요?
      en: Is the limit different for dual-income couples?
    answerMarkdown:
      ko: |
        두 사람의 소득을 합치는 대신, 신혼부부 유형은 상한이 올라가요. 2인 가구라면 이렇게 달라져요.

        - 행복주택: ${happy_newlywed_income_2}, 맞벌이는 **${happy_newlywed_dual_income_2}**
        - 신혼·신생아 매입임대 I: ${purchased_newlywed_i_income_2}, 맞벌이는 **${purchased_newlywed_i_dual_income_2}**

        국민임대와 영구임대에는 맞벌이 기준이 따로 없어요.
      en: |
        Both incomes are added, but newlywed programs raise the limit. For a household of two:

        - Happy housing: ${happy_newlywed_income_2}, or **${happy_newlywed_dual_income_2}** with two incomes
        - Newlywed and newborn purchased rental I: ${purchased_newlywed_i_income_2}, or **${purchased_newlywed_i_dual_income_2}** with two incomes

        National and permanent rentals have no dual-income limit.
  - id: income-children
    topic: income
    question:
      ko: 아이가 있거나 임신 중이면 기준이 올라가나요?
      en: Does a child or a pregnancy raise the limits?
    answerMarkdown:
      ko: |
        **2023년 3월 28일 이후에 태어난 자녀가** 있으면 올라가요. 태아와 입양 자녀도 인정되고, 태아는 가구원 수에도 넣어요.

        - 해당 자녀가 1명: 소득 비율에 ${child_uplift_1} 가산
        - 해당 자녀를 포함해 미성년 자녀가 2명 이상: ${child_uplift_2} 가산

        자산과 자동차 기준도 함께 올라가요. 매입·전세임대는 보통 자산과 자동차 기준만 올라가요.
      en: |
        They rise if you have **a child born on or after March 28, 2023**. Unborn and adopted children qualify, and an unborn child counts in the household size.

        - One such child: ${child_uplift_1} more income
        - Two or more minors, including one such child: ${child_uplift_2} more

        The asset and car limits rise too. Purchased and jeonse rentals usually raise only those two.
  - id: income-over-limit
    topic: income
    question:
      ko: 소득이 기준을 넘으면 방법이 없나요?
      en: What if my income is over the limit?
    answerMarkdown:
      ko: |
        유형마다 상한이 다르니 다른 유형부터 살펴보세요.

        - 제목에 **자격완화가** 붙은 공고는 평소보다 기준이 느슨해요.
        - 전세형 매입임대(든든전세)와 비아파트 전세임대는 소득·자산을 보지 않고 뽑기도 해요.
      en: |
        Limits differ by program, so check the others first.

        - Announcements with **자격완화** (relaxed eligibility) in the title have looser limits.
        - Jeonse-type purchased rentals (든든전세) and non-apartment jeonse rentals can have no income or asset test.

  - id: assets-total
    topic: assets
    question:
      ko: 총자산에는 무엇이 들어가나요?
      en: What counts toward total assets?
    answerMarkdown:
      ko: |
        세대구성원 모두의 아래 재산을 더한 뒤 **부채를 뺀 금액이에요.**

        - 토지와 건물
        - 가지고 있는 모든 자동차
        - 예금, 주식, 보험 같은 금융자산
        - 전월세 보증금 같은 기타 자산
      en: |
        Add these for everyone in the household, then **subtract debts**.

        - Land and buildings
        - Every car you own
        - Financial assets such as savings, shares and insurance
        - Other assets, such as a lease deposit
  - id: assets-lease-deposit
    topic: assets
    question:
      ko: 지금 사는 집의 전월세 보증금도 자산인가요?
      en: Is my current lease deposit an asset?
    answerMarkdown:
      ko: |
        네. **집주인에게 맡긴 보증금도 총자산에 들어가요.** 빠뜨리기 쉬운 항목이에요.

        자산 보유 사실확인서에 금액을 적고 임대차계약서 사본을 함께 내세요.
      en: |
        Yes. **The deposit that your landlord holds counts toward total assets.** It is easy to overlook.

        Enter it on the asset declaration and attach a copy of your lease.
  - id: assets-limits
    topic: assets
    question:
      ko: 자산은 얼마까지 괜찮나요?
      en: How much can I have in assets?
    answerMarkdown:
      ko: |
        출산 자녀 가산이 없을 때의 총자산 상한이에요.

        - 국민임대: **${national_assets}**
        - 통합공공임대: **${integrated_general_assets}**
        - 행복주택 신혼부부: **${happy_newlywed_assets}**
        - 행복주택 청년: **${happy_youth_assets}**
        - 행복주택 대학생: **${happy_student_assets}**
        - 영구임대: **${permanent_general_assets}**
      en: |
        These are the limits on total assets, before any uplift for children.

        - National rental: **${national_assets}**
        - Integrated rental: **${integrated_general_assets}**
        - Happy housing, newlyweds: **${happy_newlywed_assets}**
        - Happy housing, youth: **${happy_youth_assets}**
        - Happy housing, students: **${happy_student_assets}**
        - Permanent rental: **${permanent_general_assets}**
  - id: assets-car
    topic: assets
    question:
      ko: 자동차가 있어도 신청할 수 있나요?
      en: Can I apply if I own a car?
    answerMarkdown:
      ko: |
        자동차가액이 **${car} 이하라면** 대부분 신청할 수 있어요. 산 가격이 아니라 공적으로 정한 현재 가액을 봐요.

        **행복주택 대학생은** 심사 대상인 자동차가 한 대라도 있으면 신청할 수 없어요.
      en: |
        For most programs, yes, if it is valued at **${car} or less**. The current official valuation counts, not the price you paid.

        **Students applying for happy housing** may not own any car that the test covers.
  - id: assets-several-cars
    topic: assets
    question:
      ko: 차가 두 대면 가액을 합치나요?
      en: Are two cars added together?
    answerMarkdown:
      ko: |
        자동차 기준은 비영업용 승용차 중 **가장 비싼 한 대로** 따져요. 총자산을 계산할 때는 **모든 차를** 합쳐요.

        장애인용 차량은 빼고, 저공해차는 받은 보조금만큼 가액에서 빼요.
      en: |
        The car limit looks only at your **most valuable private passenger car**. Total assets include **all cars**.

        Vehicles for disabled people are excluded, and low-emission subsidies are deducted from the value.
  - id: assets-debt
    topic: assets
    question:
      ko: 대출은 자산에서 빼 주나요?
      en: Are loans deducted from my assets?
    answerMarkdown:
      ko: |
        네. 금융기관 대출처럼 **공고문이 인정하는 부채는** 총자산에서 빼요. 모든 빚이 인정되지는 않으니 공고문의 부채 항목을 확인하세요.

        자동차 기준은 따로 보기 때문에, 대출이 있어도 자동차가액은 줄지 않아요.
      en: |
        Yes. **Debts that the announcement recognizes**, such as bank loans, are deducted from total assets. Not every debt qualifies, so check its list.

        The car limit is a separate test, and a loan does not lower a car's value.

  - id: homeownership-rule
    topic: homeownership
    question:
      ko: ‘무주택세대구성원’이 무슨 뜻인가요?
      en: What is the non-homeownership rule?
    answerMarkdown:
      ko: |
        나를 포함한 **세대구성원 누구도 집을 갖고 있지 않다는** 뜻이에요. 공고일부터 계속 무주택이어야 해요.

        행복주택의 청년과 대학생처럼 본인만 무주택이면 되는 유형도 있어요.
      en: |
        **Nobody in your household may own a home**, from the announcement date onward. Announcements call this 무주택세대구성원.

        A few categories, such as youth and students in happy housing, test only the applicant.
  - id: homeownership-household
    topic: homeownership
    question:
      ko: 세대구성원은 누구까지인가요?
      en: Who belongs to my household?
    answerMarkdown:
      ko: |
        - 본인과 배우자
        - 본인이나 배우자의 등본에 있는 양가 부모님과 조부모님
        - 본인이나 배우자의 등본에 있는 내 자녀·손자녀와 그 배우자
        - 내 등본에 있는 배우자의 자녀·손자녀

        **형제자매는** 함께 살아도 세대구성원이 아니에요.
      en: |
        - You and your spouse
        - Parents and grandparents of either of you, if on your or your spouse's resident register
        - Your descendants and their spouses, if on either register
        - Your spouse's descendants, if on your register

        **Brothers and sisters** are not members, even if they live with you.
  - id: homeownership-parent-aged-60
    topic: homeownership
    question:
      ko: 60세 이상 부모님의 집은 무주택으로 봐 주나요?
      en: Is a home owned by a parent aged 60 or older disregarded?
    answerMarkdown:
      ko: |
        **공공임대에서는 봐 주지 않아요.** 이 예외는 분양 청약에만 있어요(노부모부양 특별공급 제외).

        집이 있는 부모님과 같은 등본에 있다면, 세대 전원이 무주택이어야 하는 임대주택에는 신청할 수 없어요.
      en: |
        **Not for public rentals.** That exception exists only for presales, other than the share for people who support elderly parents.

        If a parent on your resident register owns a home, you cannot apply for a rental that tests the whole household.
  - id: homeownership-youth
    topic: homeownership
    question:
      ko: 부모님 집에 사는 청년도 신청할 수 있나요?
      en: Can I apply as a youth while living in my parents' home?
    answerMarkdown:
      ko: |
        네. 아래 유형은 미혼인 **본인만 무주택이면** 돼요.

        - 행복주택 청년·대학생
        - 통합공공임대 청년
        - 청년 매입·전세임대

        국민임대와 영구임대는 세대 전원이 무주택이어야 해요.
      en: |
        Yes. If you are unmarried, these test **only your own ownership**.

        - Happy housing for youth and students
        - Integrated rentals for youth
        - Youth purchased and jeonse rentals

        National and permanent rentals test the whole household.
  - id: homeownership-spouse
    topic: homeownership
    question:
      ko: 주소가 다른 배우자의 집도 따지나요?
      en: Does a spouse at another address count?
    answerMarkdown:
      ko: |
        네. **배우자는 주소가 달라도 같은 세대예요.** 배우자의 등본에 함께 있는 부모님의 집, 소득, 자산도 심사해요.
      en: |
        Yes. **Your spouse is in your household at any address.** The homes, income and assets of parents on your spouse's register count too.
  - id: homeownership-presale-right
    topic: homeownership
    question:
      ko: 분양권이나 집의 일부 지분만 있어도 유주택인가요?
      en: Does a presale right or a share of a home count?
    answerMarkdown:
      ko: |
        네. **분양권, 입주권, 공유 지분 모두** 집을 가진 것으로 봐요.

        상속으로 받은 지분은 부적격 통보를 받은 날부터 3개월 안에 처분하면 무주택으로 인정돼요.
      en: |
        Yes. **A presale right, a redevelopment occupancy right and a share** all count as owning a home.

        An inherited share is disregarded if you dispose of it within 3 months of the ineligibility notice.
  - id: homeownership-exceptions
    topic: homeownership
    question:
      ko: 집이 있어도 무주택으로 보는 경우가 있나요?
      en: Is any home disregarded?
    answerMarkdown:
      ko: |
        대표적인 예외는 아래와 같고, 각각 세부 조건이 있어요.

        - 전용 20m² 이하 주택 한 채
        - 살다가 떠나온 일부 농어촌 단독주택
        - 폐가이거나 이미 헐려서 3개월 안에 서류를 정리한 집

        분양 청약의 **소형·저가 주택 예외는 공공임대에 적용되지 않아요.** 예외로 인정된 집도 자산에는 들어가요.
      en: |
        These are the main exceptions. Each has its own conditions.

        - One home of 20 m² or less
        - Certain rural detached houses that you moved away from
        - A derelict or demolished house whose records you correct within 3 months

        The presale exception for **small, low-priced homes does not apply to public rentals**. A disregarded home still counts as an asset.

  - id: process-where-to-apply
    topic: process
    question:
      ko: 신청은 어디에서 하나요?
      en: Where do I apply?
    answerMarkdown:
      ko: |
        공고를 낸 기관의 **공식 사이트나 접수처에서** 해요. 집까치에서는 신청할 수 없어요.

        - [GH 주택청약센터](https://apply.gh.or.kr)
        - [LH청약플러스](https://apply.lh.or.kr)

        로그인에 쓸 인증서를 미리 준비하세요. 방문이나 우편으로만 받는 공고도 있어요.
      en: |
        On the **provider's official site or at its office**. You cannot apply in Jipkkachi.

        - [GH application center](https://apply.gh.or.kr)
        - [LH application center](https://apply.lh.or.kr)

        Get a login certificate in advance. Some announcements accept applications only in person or by mail.
  - id: process-duplicate-application
    topic: process
    question:
      ko: 부부가 각자 신청하면 더 유리한가요?
      en: Can my spouse and I each apply?
    answerMarkdown:
      ko: |
        아니요. 공공임대는 한 공고에 한 세대가 한 집만 신청할 수 있어요. **중복 신청하면 두 건 모두 무효가 돼요.**

        예비신혼부부도 한 사람을 대표로 정해 한 번만 신청하세요.
      en: |
        No. A household may apply for one home in each rental announcement. **Two applications from one household void both.**

        Engaged couples also choose one applicant and apply once.
  - id: process-reference-date
    topic: process
    question:
      ko: 나이와 자격은 언제를 기준으로 따지나요?
      en: On which date is eligibility judged?
    answerMarkdown:
      ko: |
        신청하는 날이 아니라 **입주자 모집공고일이** 기준이에요. 공고가 난 뒤에 이사하거나 세대를 분리해도 그 공고에는 반영되지 않아요.

        수시모집은 신청일을 기준으로 삼기도 해요.
      en: |
        On the **announcement date**, not the day you apply. Moving or leaving a household after that date makes no difference to that announcement.

        Rolling announcements can use the application date instead.
  - id: process-categories
    topic: process
    question:
      ko: 청년, 신혼부부, 고령자는 누구를 말하나요?
      en: Who counts as youth, newlywed or elderly?
    answerMarkdown:
      ko: |
        - **청년:** 미혼인 만 19~39세. 통합공공임대는 만 18세부터예요.
        - **신혼부부:** 혼인 7년 이내이거나 만 6세 이하 자녀가 있는 부부
        - **예비신혼부부:** 입주 전까지 혼인을 증명할 수 있는 사람
        - **고령자:** 만 65세 이상

        날짜가 며칠 차이로 걸린다면 공고문에 적힌 날짜를 꼭 확인하세요.
      en: |
        - **Youth:** unmarried and aged 19 to 39, or from 18 for integrated rentals
        - **Newlyweds:** married within 7 years, or with a child aged 6 or under
        - **Engaged couples:** able to prove the marriage before moving in
        - **Elderly:** aged 65 or older

        If you are within days of a boundary, check the exact dates in the announcement.
  - id: process-savings-account
    topic: process
    question:
      ko: 청약통장이 꼭 있어야 하나요?
      en: Do I need a housing subscription account?
    answerMarkdown:
      ko: |
        유형마다 달라요.

        - 행복주택 청년·신혼부부: **입주 전까지만** 가입하면 돼요.
        - 국민임대 전용 50m² 이상: 24회 이상 넣었으면 1순위, 6회 이상이면 2순위예요.

        인정되는 횟수는 통장에 찍힌 것과 다를 수 있어요. 청약홈이나 은행에서 순위확인서를 떼어 확인하세요.
      en: |
        It depends on the program.

        - Happy housing for youth and newlyweds: you need one **only by move-in**.
        - National rentals of 50 m² or more: 24 payments give rank 1, and 6 give rank 2.

        The official count can differ from your passbook. Get a rank certificate from 청약홈 or your bank.
  - id: process-other-city
    topic: process
    question:
      ko: 다른 시·군의 공고에도 신청할 수 있나요?
      en: Can I apply in another city?
    answerMarkdown:
      ko: |
        신청할 수 있는 경우가 많지만 순위가 달라져요.

        - 행복주택: 그 시·군이나 연접지역에 **살거나 직장이 있으면** 1순위예요.
        - 국민임대 전용 50m² 미만: 그 시·군 주민이 1순위, 연접지역 주민이 2순위예요.
        - 영구임대: 보통 그 시·군 주민만 신청할 수 있어요.
      en: |
        Often you can, but your rank changes.

        - Happy housing: rank 1 if you **live or work** in the city or a listed adjacent one.
        - National rentals under 50 m²: residents are rank 1, and those of listed adjacent cities are rank 2.
        - Permanent rentals: usually for the city's residents only.
  - id: process-documents
    topic: process
    question:
      ko: 서류는 미리 떼어 둬도 되나요?
      en: Can I get my documents in advance?
    answerMarkdown:
      ko: |
        **공고일 당일이나 그 뒤에 발급한 서류만** 인정돼요. 주민등록번호가 뒷자리까지 모두 나오게 떼세요.

        서류는 보통 서류제출 대상자로 뽑힌 뒤에 내요. 기간을 놓치면 탈락해요.
      en: |
        Only documents **issued on or after the announcement date** are accepted. They must show full resident registration numbers.

        You usually submit them after being shortlisted. Missing that period ends your application.
  - id: process-waitlist
    topic: process
    question:
      ko: 예비입주자가 되면 언제 입주하나요?
      en: When do I move in from the waitlist?
    answerMarkdown:
      ko: |
        빈집이 생길 때마다 **순번대로** 연락이 와서, 정해진 날짜는 없어요. 주소가 바뀌면 공급 기관에 꼭 알리세요.

        같은 유형의 다른 단지에서 예비입주자로 새로 뽑히면 **먼저 받은 순번은 사라져요.**
      en: |
        There is no fixed date. People are contacted **in order** as homes become vacant, so keep your address up to date with the provider.

        A new waitlist position **cancels an earlier one** of the same supply type.
  - id: process-deposit-conversion
    topic: process
    question:
      ko: 보증금을 더 내고 월세를 줄일 수 있나요?
      en: Can I pay a larger deposit for a lower rent?
    answerMarkdown:
      ko: |
        대부분 가능하고, **상호전환이라고** 불러요. 반대로 보증금을 줄이고 월세를 더 낼 수도 있어요.

        더 낸 보증금에 전환이율을 곱해 12로 나눈 만큼 월세가 줄어요. 이율과 한도는 공고마다 달라요.
      en: |
        Usually, yes. It is called **상호전환** (conversion), and it also works the other way.

        The monthly rent falls by the extra deposit times the conversion rate, divided by 12. Each announcement sets its own rate and cap.
  - id: process-maximum-stay
    topic: process
    question:
      ko: 얼마나 오래 살 수 있나요?
      en: How long can I stay?
    answerMarkdown:
      ko: |
        자격을 유지하며 재계약할 때의 최대 기간이에요.

        - 행복주택: 청년 10년, 신혼부부 10년(자녀가 있으면 14년), 고령자 20년
        - 통합공공임대: 30년
        - 청년 매입·전세임대: 10년(입주 후 결혼하면 20년)

        국민임대는 30년 이상, 영구임대는 50년 동안 임대하는 주택이에요.
      en: |
        These are the maximums if you stay eligible and renew.

        - Happy housing: youth 10 years, newlyweds 10 (14 with a child), elderly 20
        - Integrated rentals: 30 years
        - Youth purchased and jeonse rentals: 10 years (20 if you marry after moving in)

        National rentals are let for 30 years or more, and permanent rentals for 50.

glossary:
  - term: { ko: 입주자 모집공고일, en: Announcement date (입주자 모집공고일) }
    definition:
      ko: 나이, 거주지, 무주택 같은 자격을 따지는 기준일이에요.
      en: The date on which age, residence and homeownership are judged.
  - term: { ko: 정정공고, en: Correction (정정공고) }
    definition:
      ko: 이미 낸 공고를 고쳐 다시 낸 것이에요. 일정이나 금액이 바뀌었는지 확인하세요.
      en: A revised announcement. Check it for changed dates and amounts.
  - term: { ko: 세대주·세대원, en: Household head and member (세대주·세대원) }
    definition:
      ko: 주민등록등본의 대표가 세대주, 나머지 사람이 세대원이에요.
      en: The person who heads the resident register, and the others on it.
  - term: { ko: 도시근로자 월평균소득, en: Urban worker average income (도시근로자 월평균소득) }
    definition:
      ko: 전년도 도시근로자 가구의 평균 소득이에요. 대부분의 소득 기준이 여기서 나와요.
      en: Last year's average for urban worker households. Most income limits are a share of it.
  - term: { ko: 기준 중위소득, en: Standard median income (기준 중위소득) }
    definition:
      ko: 정부가 해마다 정하는 가구 소득의 중간값이에요. 통합공공임대에 쓰여요.
      en: The median household income that the government sets each year. Integrated rentals use it.
  - term: { ko: 우선공급·일반공급, en: Priority and general supply (우선공급·일반공급) }
    definition:
      ko: 정해진 대상에게 먼저 배정하는 물량과 그 나머지 물량이에요.
      en: The share reserved for listed groups, and the remaining share.
  - term: { ko: 순위·배점, en: Rank and points (순위·배점) }
    definition:
      ko: 순위가 앞선 사람부터 뽑고, 순위가 같으면 점수나 추첨으로 가려요.
      en: Higher ranks are selected first. Points or a lottery decide within a rank.
  - term: { ko: 연접지역, en: Adjacent area (연접지역) }
    definition:
      ko: 주택이 있는 시·군과 맞닿은 곳 가운데 공고가 정한 지역이에요.
      en: A neighboring city or county that the announcement lists.
  - term: { ko: 납입인정회차, en: Recognized payments (납입인정회차) }
    definition:
      ko: 청약통장에 넣은 횟수 중 공식적으로 인정되는 횟수예요.
      en: The payments into your subscription account that officially count.
  - term: { ko: 서류제출 대상자, en: Shortlisted applicant (서류제출 대상자) }
    definition:
      ko: 서류 심사를 받을 사람이에요. 아직 당첨은 아니에요.
      en: Someone asked to submit documents. It is not yet a selection.
  - term: { ko: 소명, en: Contesting a finding (소명) }
    definition:
      ko: 부적격 판정이 사실과 다르다는 것을 증빙 서류로 밝히는 일이에요.
      en: Showing with evidence that an ineligibility finding is wrong.
  - term: { ko: 예비입주자, en: Waitlisted applicant (예비입주자) }
    definition:
      ko: 빈집이 생기면 순번대로 계약하는 대기자예요.
      en: Someone who is offered a home, in order, when one becomes vacant.
  - term: { ko: 전용면적, en: Exclusive area (전용면적) }
    definition:
      ko: 복도와 계단 같은 공용 공간을 뺀, 우리 집만 쓰는 면적이에요.
      en: The floor area of the home itself, without corridors, stairs and other shared space.
  - term: { ko: 계약금·잔금, en: Down payment and balance (계약금·잔금) }
    definition:
      ko: 보증금 중 계약할 때 내는 돈과 입주 전에 내는 나머지예요.
      en: The part of the deposit paid at signing, and the rest, paid before moving in.
  - term: { ko: 매입임대, en: Purchased rental (매입임대) }
    definition:
      ko: 공급 기관이 기존 주택을 사서 빌려주는 집이에요.
      en: An existing home that the provider bought and lets.
  - term: { ko: 전세임대, en: Jeonse rental (전세임대) }
    definition:
      ko: 내가 찾은 집을 공급 기관이 전세로 계약한 뒤 다시 빌려줘요.
      en: You find a home, and the provider leases it and sublets it to you.
  - term: { ko: 장기전세, en: Long-term jeonse (장기전세) }
    definition:
      ko: 공급 기관의 집에 월세 없이 보증금만 내고 살아요. 전세임대와는 달라요.
      en: A provider-owned home with a deposit and no monthly rent. It is not a jeonse rental.
  - term: { ko: 분양전환, en: Conversion to sale (분양전환) }
    definition:
      ko: 임대 기간이 끝난 뒤 살던 사람에게 그 집을 파는 것이에요.
      en: The sale of a home to its tenant after the rental period.

processSteps:
  - title: { ko: 공고 확인, en: Read the announcement }
    description:
      ko: 자격은 공고일을 기준으로 따져요. 내 순위와 접수 날짜를 확인하세요.
      en: Eligibility is judged on the announcement date. Find your rank and its application dates.
  - title: { ko: 미리 준비, en: Get ready }
    description:
      ko: 인증서를 만들고 모의 청약을 해 보세요. 청약통장 납입 횟수도 확인해 두세요.
      en: Get a login certificate, try a practice application and check your account payments.
  - title: { ko: 청약 신청, en: Apply }
    description:
      ko: 접수는 보통 사흘 안팎이에요. 순위별로 날짜가 다르면 꼭 내 날짜에 신청하세요.
      en: The window is usually about three days. If each rank has its own day, apply on yours.
    warning:
      ko: 한 세대가 두 번 신청하면 모두 무효예요.
      en: Two applications from one household void both.
  - title: { ko: 서류 제출, en: Submit documents }
    description:
      ko: 대상자 발표는 직접 확인해야 해요. 뽑혔다면 온라인이나 등기우편으로 서류를 내요.
      en: Look up the shortlist yourself. If you are on it, upload or mail your documents.
    warning:
      ko: 공고일 전에 뗀 서류는 인정되지 않아요.
      en: Documents issued before the announcement date are not accepted.
  - title: { ko: 자격 심사, en: Eligibility review }
    description:
      ko: 주택, 소득, 자산을 조회해요. 결과가 사실과 다르면 기한 안에 소명할 수 있어요.
      en: Homes, income and assets are checked. You can contest a wrong finding before its deadline.
  - title: { ko: 당첨자 발표, en: Results }
    description:
      ko: 신청 후 몇 달이 걸리기도 해요. 예비입주자라면 순번을 확인하세요.
      en: They can take a few months. If you are waitlisted, check your position.
  - title: { ko: 계약, en: Sign the contract }
    description:
      ko: 안내받은 기간에 보증금의 일부를 계약금으로 내고 계약해요.
      en: Pay part of the deposit as a down payment and sign within the period you are given.
    warning:
      ko: 주소가 바뀌면 공급 기관에 알려야 안내를 받을 수 있어요.
      en: Tell the provider if you move, or the notice will not reach you.
  - title: { ko: 입주, en: Move in }
    description:
      ko: 남은 보증금을 내고 정해진 입주 기간에 이사해요.
      en: Pay the rest of the deposit and move in during the set period.

helpLines:
  - name: { ko: GH 경기주택도시공사, en: GH help line }
    phoneNumber: 1588-0466
  - name: { ko: LH 한국토지주택공사, en: LH help line }
    phoneNumber: 1600-1004

# Shown in an announcement's detail when its own eligibility or documents were not extracted.
supplyTypeGuidance:
  - supplyType: happy
    eligibility:
      - category: { ko: 청년, en: Youth }
        requirements:
          - ko: 만 19~39세이거나 일한 기간이 5년 이내인 미혼 무주택자
            en: Unmarried, owning no home, and aged 19 to 39 or with at most 5 years of work
          - ko: 도시근로자 월평균소득 ${happy_youth_percent} 이하(1인 가구는 가산해 월 ${happy_youth_income_1}). 세대주가 아니면 본인 소득만 봐요.
            en: Income up to ${happy_youth_percent} of the urban worker average (${happy_youth_income_1} a month for one person, with the uplift). Only your own counts unless you head the household.
          - ko: 총자산 ${happy_youth_assets}, 자동차 ${car} 이하
            en: Total assets up to ${happy_youth_assets} and a car up to ${car}
      - category: { ko: 대학생, en: Students }
        requirements:
          - ko: 재학 중이거나 졸업·중퇴한 지 2년 이내인 미혼 무주택자
            en: Unmarried, owning no home, and enrolled or within 2 years of leaving school
          - ko: 본인과 부모의 소득 합계가 도시근로자 월평균소득 ${happy_student_percent} 이하(1~2인은 가산)
            en: Your and your parents' income up to ${happy_student_percent} of the urban worker average (more for 1 or 2 people)
          - ko: 본인 총자산 ${happy_student_assets} 이하, 자동차 소유 불가
            en: Your own assets up to ${happy_student_assets}, and no car
      - category: { ko: 신혼부부·한부모, en: Newlyweds and single parents }
        requirements:
          - &newlywed
            ko: 혼인 7년 이내인 부부, 예비신혼부부, 또는 만 6세 이하 자녀를 둔 부부나 한부모
            en: Married within 7 years, engaged, or a couple or single parent with a child aged 6 or under
          - &no_home
            ko: 세대구성원 모두 무주택
            en: Nobody in the household owns a home
          - ko: 도시근로자 월평균소득 ${happy_newlywed_percent}, 맞벌이는 ${happy_newlywed_dual_percent} 이하(2인 가구와 출산 가구는 가산)
            en: Income up to ${happy_newlywed_percent} of the urban worker average, or ${happy_newlywed_dual_percent} with two incomes (more for 2 people or after a recent birth)
          - ko: 총자산 ${happy_newlywed_assets}, 자동차 ${car} 이하(출산 가구는 가산)
            en: Total assets up to ${happy_newlywed_assets} and a car up to ${car} (more after a recent birth)
      - category: { ko: 고령자, en: Elderly }
        requirements:
          - ko: 만 65세 이상
            en: Aged 65 or older
          - *no_home
          - ko: 도시근로자 월평균소득 ${happy_elderly_percent} 이하(1~2인 가구는 가산)
            en: Income up to ${happy_elderly_percent} of the urban worker average (more for 1 or 2 people)
          - ko: 총자산 ${happy_elderly_assets}, 자동차 ${car} 이하
            en: Total assets up to ${happy_elderly_assets} and a car up to ${car}
    documents: &complex_documents
      - &consent_forms
        name: { ko: 개인정보·금융정보 제공 동의서, en: Personal and financial data consent forms }
        note:
          ko: 공고에 첨부된 양식에 세대구성원 모두 서명해요.
          en: Attached to the announcement. Every household member signs.
      - &asset_declaration
        name: { ko: 자산 보유 사실확인서, en: Asset declaration (자산 보유 사실확인서) }
        note:
          ko: 전월세로 살고 있다면 임대차계약서 사본도 함께 내요.
          en: Attach a copy of your lease if you rent.
      - &resident_register
        name: { ko: 주민등록표 등본, en: Resident register (주민등록표 등본) }
        note:
          ko: 공고일 이후에 주민등록번호가 모두 나오게 발급받아요.
          en: Issued on or after the announcement date, with full registration numbers.
      - name: { ko: 예비입주자 중복선정 불가 확인서, en: Single waitlist acknowledgment (중복선정 불가 확인서) }
        note:
          ko: 공급 기관의 양식을 써요.
          en: Use the provider's form.
      - &address_history
        name: { ko: 주민등록표 초본, en: Address history (주민등록표 초본) }
        note:
          ko: 거주 기간을 증명해야 할 때
          en: If you need to prove how long you have lived in the area
        isConditional: true
      - &family_certificate
        name: { ko: 가족관계증명서(상세), en: Detailed family certificate (가족관계증명서) }
        note:
          ko: 등본에 배우자가 없을 때
          en: If no spouse is on your resident register
        isConditional: true
      - &marriage_certificate
        name: { ko: 혼인관계증명서(상세), en: Detailed marriage certificate (혼인관계증명서) }
        note:
          ko: 신혼부부로 신청할 때
          en: If you apply as newlyweds
        isConditional: true
      - &rank_certificate
        name: { ko: 청약통장 순위확인서, en: Subscription account rank certificate (순위확인서) }
        note:
          ko: 납입 횟수가 순위나 배점에 쓰일 때. 청약홈이나 은행에서 발급해요.
          en: If payments affect your rank or points. Issued by 청약홈 or your bank.
        isConditional: true
      - name: { ko: 건강보험 자격득실확인서, en: Health insurance history (자격득실확인서) }
        note:
          ko: 직장 소재지나 맞벌이를 증명할 때
          en: To prove your workplace or a second income
        isConditional: true
      - &pregnancy_certificate
        name: { ko: 임신진단서, en: Pregnancy certificate (임신진단서) }
        note:
          ko: 태아를 가구원이나 자녀로 인정받을 때
          en: To count an unborn child
        isConditional: true
      - &priority_certificate
        name: { ko: 수급자·차상위·한부모·장애인 증명서, en: 'Benefit, single-parent or disability certificate' }
        note:
          ko: 해당 자격으로 순위나 배점을 받을 때
          en: If that status gives you a rank or points
        isConditional: true

  - supplyType: national
    eligibility:
      - category: { ko: 일반, en: General }
        requirements:
          - *no_home
          - ko: 전용 60m² 이하는 도시근로자 월평균소득 ${national_percent} 이하(1~2인 가구와 출산 가구는 가산)
            en: For units up to 60 m², income up to ${national_percent} of the urban worker average (more for 1 or 2 people or after a recent birth)
          - ko: 총자산 ${national_assets}, 자동차 ${car} 이하(출산 가구는 가산)
            en: Total assets up to ${national_assets} and a car up to ${car} (more after a recent birth)
      - category: { ko: 선정 순위, en: Selection order }
        requirements:
          - ko: 전용 50m² 미만은 해당 시·군 주민이 1순위, 연접지역 주민이 2순위
            en: Under 50 m², residents of the city are rank 1 and those of listed adjacent cities are rank 2
          - ko: 전용 50m² 이상은 청약통장 24회 이상 납입이 1순위, 6회 이상이 2순위
            en: From 50 m², 24 subscription account payments give rank 1 and 6 give rank 2
    documents: *complex_documents

  - supplyType: integrated
    eligibility:
      - category: { ko: 공통, en: Everyone }
        requirements:
          - ko: 세대구성원 모두 무주택(청년과 혼자 살 미혼 고령자는 본인만)
            en: Nobody in the household owns a home (only the applicant, for youth and for unmarried elderly people who will live alone)
          - ko: 일반공급은 기준 중위소득 ${integrated_general_percent}, 우선공급은 ${integrated_priority_percent} 이하(1~2인 가구와 출산 가구는 가산)
            en: Income up to ${integrated_general_percent} of the standard median, or ${integrated_priority_percent} for priority supply (more for 1 or 2 people or after a recent birth)
          - ko: 총자산 ${integrated_general_assets}, 자동차 ${car} 이하(출산 가구는 가산)
            en: Total assets up to ${integrated_general_assets} and a car up to ${car} (more after a recent birth)
      - category: { ko: 청년, en: Youth }
        requirements:
          - ko: 만 18~39세 미혼
            en: Unmarried and aged 18 to 39
      - category: { ko: 신혼부부·한부모, en: Newlyweds and single parents }
        requirements:
          - *newlywed
          - ko: 맞벌이 신혼부부의 일반공급은 기준 중위소득 ${integrated_general_dual_percent} 이하(2인 가구와 출산 가구는 가산)
            en: In general supply, dual-income newlyweds may earn up to ${integrated_general_dual_percent} of the standard median (more for 2 people or after a recent birth)
      - category: { ko: 고령자, en: Elderly }
        requirements:
          - ko: 만 65세 이상
            en: Aged 65 or older
    documents: *complex_documents

  - supplyType: permanent
    eligibility:
      - category: { ko: 공통, en: Everyone }
        requirements:
          - ko: 주택이 있는 시·군의 주민
            en: A resident of the city or county where the home is
          - *no_home
          - ko: 자산 심사 대상자는 총자산 ${permanent_general_assets}, 자동차 ${car} 이하(출산 가구는 가산)
            en: Where assets are tested, total assets up to ${permanent_general_assets} and a car up to ${car} (more after a recent birth)
      - category: { ko: 1순위, en: Rank 1 }
        requirements:
          - ko: 생계·의료급여 수급자와 공고가 정한 대상자
            en: Recipients of livelihood or medical benefits, and other listed groups
          - ko: 장애인·국가유공자 등은 도시근로자 월평균소득 ${permanent_rank1_percent} 이하(1~2인 가구와 출산 가구는 가산)
            en: For disabled people, veterans and others, income up to ${permanent_rank1_percent} of the urban worker average (more for 1 or 2 people or after a recent birth)
      - category: { ko: 2순위, en: Rank 2 }
        requirements:
          - ko: 도시근로자 월평균소득 ${permanent_general_percent}, 장애인은 ${permanent_disabled_percent} 이하(1~2인 가구와 출산 가구는 가산)
            en: Income up to ${permanent_general_percent} of the urban worker average, or ${permanent_disabled_percent} for disabled people (more for 1 or 2 people or after a recent birth)
    documents: *complex_documents

  - supplyType: purchased
    eligibility: &purchased_eligibility
      - category: { ko: 청년, en: Youth }
        requirements:
          - ko: 만 19~39세, 대학생 또는 취업준비생인 미혼 무주택자
            en: Unmarried, owning no home, and aged 19 to 39, a student or a recent graduate seeking work
          - ko: 1순위는 수급자, 차상위계층, 지원 대상 한부모가족
            en: Rank 1 is for benefit recipients, near-poverty households and supported single-parent families
          - ko: 2순위는 본인과 부모를 합쳐 도시근로자 월평균소득 ${purchased_youth_rank2_percent}(1~2인은 가산), 총자산 ${purchased_youth_rank2_assets}, 자동차 ${car} 이하
            en: Rank 2 allows you and your parents ${purchased_youth_rank2_percent} of the urban worker average income (more for 1 or 2 people), assets of ${purchased_youth_rank2_assets} and a car of ${car}
          - ko: 3순위는 본인 소득 월 ${purchased_youth_rank3_income_1}, 총자산 ${purchased_youth_rank3_assets}, 자동차 ${car} 이하
            en: Rank 3 allows you alone ${purchased_youth_rank3_income_1} a month, assets of ${purchased_youth_rank3_assets} and a car of ${car}
      - category: { ko: 신혼·신생아, en: Newlyweds and newborns }
        requirements:
          - *newlywed
          - ko: 2년 이내에 출산했거나 임신 중인 가구도 신청할 수 있고 1순위예요.
            en: Households with a birth within 2 years or a pregnancy also qualify, at rank 1
          - *no_home
          - ko: I형은 도시근로자 월평균소득 ${purchased_newlywed_i_percent}(맞벌이 ${purchased_newlywed_i_dual_percent}, 2인 가구는 가산), 총자산 ${purchased_newlywed_i_assets}, 자동차 ${car} 이하
            en: Type I allows ${purchased_newlywed_i_percent} of the urban worker average income (${purchased_newlywed_i_dual_percent} with two incomes, more for 2 people), assets of ${purchased_newlywed_i_assets} and a car of ${car}
          - ko: II형은 도시근로자 월평균소득 ${purchased_newlywed_ii_percent}(맞벌이 ${purchased_newlywed_ii_dual_percent}, 2인 가구는 가산), 총자산 ${purchased_newlywed_ii_assets} 이하
            en: Type II allows ${purchased_newlywed_ii_percent} (${purchased_newlywed_ii_dual_percent} with two incomes, more for 2 people) and assets of ${purchased_newlywed_ii_assets}
          - &asset_uplift
            ko: 출산 가구는 자산 기준이 올라가요.
            en: Asset limits are higher after a recent birth
      - category: { ko: 다자녀, en: Two or more children }
        requirements:
          - ko: 미성년 자녀 2명 이상(태아 포함)
            en: At least two minor children, including unborn children
          - *no_home
          - ko: 도시근로자 월평균소득 ${purchased_multichild_percent}, 총자산 ${purchased_multichild_assets}, 자동차 ${car} 이하
            en: Income up to ${purchased_multichild_percent} of the urban worker average, assets up to ${purchased_multichild_assets} and a car up to ${car}
          - *asset_uplift
      - category: { ko: 일반, en: General }
        requirements:
          - *no_home
          - ko: 1순위는 생계·의료급여 수급자, 지원 대상 한부모가족, 저소득 고령자·장애인 등
            en: Rank 1 includes benefit recipients, supported single parents, and low-income elderly or disabled people
          - ko: 2순위는 도시근로자 월평균소득 ${purchased_general_percent}(장애인 ${purchased_disabled_percent}, 1~2인 가구는 가산), 총자산 ${purchased_general_assets}, 자동차 ${car} 이하
            en: Rank 2 allows ${purchased_general_percent} of the urban worker average income (${purchased_disabled_percent} for disabled people, more for 1 or 2 people), assets of ${purchased_general_assets} and a car of ${car}
          - ko: 든든전세처럼 소득·자산을 보지 않는 공고도 있어요.
            en: Some announcements, such as 든든전세, have no income or asset test
    documents: &purchased_documents
      - *consent_forms
      - *asset_declaration
      - *resident_register
      - *address_history
      - *family_certificate
      - *marriage_certificate
      - *rank_certificate
      - *pregnancy_certificate
      - *priority_certificate

  - supplyType: jeonse
    eligibility: *purchased_eligibility
    documents: *purchased_documents

  - supplyType: presale
    eligibility:
      - category: { ko: 공통, en: Everyone }
        requirements:
          - *no_home
          - ko: 청약통장과 거주 기간 요건은 공고마다 달라요.
            en: Each announcement sets its subscription account and residence requirements
          - ko: 출산 가구와 추첨공급의 맞벌이 가구는 기준이 더 높아요.
            en: Limits are higher after a recent birth, and for dual incomes in the lottery share
      - category: { ko: 일반공급(전용 60m² 이하), en: General supply up to 60 m² }
        requirements:
          - ko: 도시근로자 월평균소득 ${presale_general_percent}, 맞벌이는 ${presale_general_dual_percent} 이하
            en: Income up to ${presale_general_percent} of the urban worker average, or ${presale_general_dual_percent} with two incomes
          - &presale_assets
            ko: 일반형은 부동산 ${presale_general_assets}, 자동차 ${car} 이하
            en: In standard presales, real estate up to ${presale_general_assets} and a car up to ${car}
      - category: { ko: 특별공급, en: Special supply }
        requirements:
          - ko: 신혼부부·생애최초는 도시근로자 월평균소득 ${presale_newlywed_percent}, 맞벌이는 ${presale_newlywed_dual_percent} 이하
            en: Newlyweds and first-time buyers may earn ${presale_newlywed_percent} of the urban worker average, or ${presale_newlywed_dual_percent} with two incomes
          - ko: 신생아는 ${presale_newborn_percent}, 맞벌이는 ${presale_newborn_dual_percent} 이하
            en: Households with a newborn may earn ${presale_newborn_percent}, or ${presale_newborn_dual_percent} with two incomes
          - ko: 다자녀·노부모부양은 ${presale_multichild_percent}, 맞벌이는 ${presale_multichild_dual_percent} 이하
            en: Households with several children or dependent parents may earn ${presale_multichild_percent}, or ${presale_multichild_dual_percent} with two incomes
          - *presale_assets
      - category: { ko: 신혼희망타운, en: Newlywed Hope Town }
        requirements:
          - ko: 도시근로자 월평균소득 ${presale_hope_town_percent}(맞벌이 ${presale_hope_town_dual_percent}), 총자산 ${presale_hope_town_assets} 이하
            en: Income up to ${presale_hope_town_percent} of the urban worker average (${presale_hope_town_dual_percent} with two incomes) and total assets up to ${presale_hope_town_assets}
    documents: []
