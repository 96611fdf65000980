// Generated from server/openapi.json by `npm run generate`.
export interface paths {
    "/announcements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Announcements
         * @description Return the changes after `since`, or a snapshot if they cannot be listed.
         */
        get: operations["list_announcements_announcements_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/announcements/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Announcement */
        get: operations["get_announcement_announcements__id__get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Register Device
         * @description Store a device's push token and notification preferences.
         */
        put: operations["register_device_devices_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/prices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Monthly Prices */
        get: operations["get_monthly_prices_prices_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/prices/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Complex History
         * @description The transactions of one complex in the last 12 months.
         */
        get: operations["get_complex_history_prices_history_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guide": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Guide */
        get: operations["get_guide_guide_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/news": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List News
         * @description The latest 100 housing articles, newest first.
         */
        get: operations["list_news_news_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Ads */
        get: operations["list_ads_ads_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Only the database decides the HTTP status: the API still serves while a source fails.
         */
        get: operations["get_health_health_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Ad */
        Ad: {
            /** Id */
            id: string;
            /** Advertiser */
            advertiser: string;
            /** Headline */
            headline: string;
            /** Description */
            description: string;
            /**
             * Url
             * Format: uri
             */
            url: string;
        };
        /** AdList */
        AdList: {
            /** Items */
            items: components["schemas"]["Ad"][];
        };
        /** AnnouncementDetail */
        AnnouncementDetail: {
            /** Id */
            id: string;
            /** Sourceid */
            sourceId: string;
            /** Title */
            title: string;
            /**
             * Provider
             * @description `GH`, `LH`, or the Korean name of a municipal corporation.
             */
            provider: string;
            supplyType: components["schemas"]["SupplyType"];
            /** Regions */
            regions: string[];
            regionScope: components["schemas"]["RegionScope"];
            /**
             * Districtcodes
             * @description The known `district` values of `GET /prices` for the announcement's complexes.
             */
            districtCodes: string[];
            /**
             * Postedat
             * Format: date-time
             */
            postedAt: string;
            /** Applystart */
            applyStart: string | null;
            /** Applystarttime */
            applyStartTime: string | null;
            /** Applyend */
            applyEnd: string | null;
            /** Applyendtime */
            applyEndTime: string | null;
            /** @description The status on the day of the response. A client with a cache derives it again. */
            status: components["schemas"]["AnnouncementStatus"];
            sourceStatus: components["schemas"]["SourceStatus"];
            /** Iscorrected */
            isCorrected: boolean;
            /**
             * Lowestprices
             * @description The amounts of the cheapest supply row of each region, cheapest first.
             */
            lowestPrices: components["schemas"]["UnitPrice"][];
            /** Pdfurl */
            pdfUrl: string | null;
            /** Pdfsizebytes */
            pdfSizeBytes: number | null;
            /**
             * Pdfversion
             * @description Changes when the source replaces the file.
             */
            pdfVersion: string | null;
            /** Sourceurl */
            sourceUrl: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Supplyunits
             * @default []
             */
            supplyUnits: components["schemas"]["SupplyUnit"][];
            /**
             * Eligibilityitems
             * @default []
             */
            eligibilityItems: components["schemas"]["EligibilityItem"][];
            /**
             * Schedulesteps
             * @default []
             */
            scheduleSteps: components["schemas"]["ScheduleStep"][];
            /**
             * Requireddocuments
             * @default []
             */
            requiredDocuments: components["schemas"]["RequiredDocument"][];
        };
        /** AnnouncementList */
        AnnouncementList: {
            /** Items */
            items: components["schemas"]["AnnouncementSummary"][];
            /**
             * Nextsince
             * @description The `since` value of the next request. Null while the server has no announcements.
             */
            nextSince: string | null;
            /**
             * Issnapshot
             * @description True if `items` replaces the client's list; false if it holds only the changes.
             */
            isSnapshot: boolean;
        };
        /**
         * AnnouncementStatus
         * @description Derived from the dates in Korean time. `unscheduled` means that the start is unknown.
         * @enum {string}
         */
        AnnouncementStatus: "upcoming" | "open" | "unscheduled" | "closed";
        /**
         * AnnouncementSummary
         * @description Application dates and times are in Korean time.
         */
        AnnouncementSummary: {
            /** Id */
            id: string;
            /** Sourceid */
            sourceId: string;
            /** Title */
            title: string;
            /**
             * Provider
             * @description `GH`, `LH`, or the Korean name of a municipal corporation.
             */
            provider: string;
            supplyType: components["schemas"]["SupplyType"];
            /** Regions */
            regions: string[];
            regionScope: components["schemas"]["RegionScope"];
            /**
             * Districtcodes
             * @description The known `district` values of `GET /prices` for the announcement's complexes.
             */
            districtCodes: string[];
            /**
             * Postedat
             * Format: date-time
             */
            postedAt: string;
            /** Applystart */
            applyStart: string | null;
            /** Applystarttime */
            applyStartTime: string | null;
            /** Applyend */
            applyEnd: string | null;
            /** Applyendtime */
            applyEndTime: string | null;
            /** @description The status on the day of the response. A client with a cache derives it again. */
            status: components["schemas"]["AnnouncementStatus"];
            sourceStatus: components["schemas"]["SourceStatus"];
            /** Iscorrected */
            isCorrected: boolean;
            /**
             * Lowestprices
             * @description The amounts of the cheapest supply row of each region, cheapest first.
             */
            lowestPrices: components["schemas"]["UnitPrice"][];
            /** Pdfurl */
            pdfUrl: string | null;
            /** Pdfsizebytes */
            pdfSizeBytes: number | null;
            /**
             * Pdfversion
             * @description Changes when the source replaces the file.
             */
            pdfVersion: string | null;
            /** Sourceurl */
            sourceUrl: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * CarRule
         * @enum {string}
         */
        CarRule: "limited" | "prohibited" | "assets_only";
        /** ComplexHistory */
        ComplexHistory: {
            /**
             * Items
             * @description Newest first.
             */
            items: components["schemas"]["Transaction"][];
            /**
             * Unavailablemonths
             * @description The months (`YYYY-MM`) that `items` omits because they have not been fetched.
             */
            unavailableMonths: string[];
        };
        /** ComponentHealth */
        ComponentHealth: {
            /** Name */
            name: string;
            state: components["schemas"]["ComponentState"];
            /** Lastsuccessat */
            lastSuccessAt: string | null;
        };
        /**
         * ComponentState
         * @enum {string}
         */
        ComponentState: "ok" | "failing" | "not_configured";
        /**
         * DealType
         * @enum {string}
         */
        DealType: "sale" | "jeonse";
        /** DeviceRegistration */
        DeviceRegistration: {
            /** Pushtoken */
            pushToken: string;
            /**
             * Previouspushtoken
             * @description The token that `pushToken` replaces after a rotation.
             */
            previousPushToken?: string | null;
            platform: components["schemas"]["Platform"];
            language: components["schemas"]["Language"];
            /** Enabled */
            enabled: boolean;
            /**
             * Regions
             * @description City and county codes, or `["all"]`.
             */
            regions: string[];
            /** Supplytypes */
            supplyTypes: (components["schemas"]["SupplyType"] | "all")[];
            /**
             * Quiethours
             * @description Hold pushes from 22:00 until 08:00, Korean time.
             */
            quietHours: boolean;
        };
        /** EligibilityItem */
        EligibilityItem: {
            /** Category */
            category: string;
            /** Text */
            text: string;
            /** Order */
            order: number;
            /** Pdfpagenumber */
            pdfPageNumber: number | null;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Detail */
            detail: string;
        };
        /** FaqEntry */
        FaqEntry: {
            /** Id */
            id: string;
            topic: components["schemas"]["FaqTopic"];
            question: components["schemas"]["LocalizedText"];
            answerMarkdown: components["schemas"]["LocalizedText"];
            /** Order */
            order: number;
        };
        /**
         * FaqTopic
         * @enum {string}
         */
        FaqTopic: "income" | "assets" | "homeownership" | "process";
        /** GlossaryEntry */
        GlossaryEntry: {
            term: components["schemas"]["LocalizedText"];
            definition: components["schemas"]["LocalizedText"];
        };
        /** Guide */
        Guide: {
            /** Version */
            version: number;
            /**
             * Reviewedon
             * Format: date
             */
            reviewedOn: string;
            /** @description Explains which children `HouseholdLimits.childCount` includes. */
            childCountHint: components["schemas"]["LocalizedText"];
            /** Glossary */
            glossary: components["schemas"]["GlossaryEntry"][];
            /** Processsteps */
            processSteps: components["schemas"]["ProcessStep"][];
            /** Helplines */
            helpLines: components["schemas"]["HelpLine"][];
            /** Supplytypeguidance */
            supplyTypeGuidance: components["schemas"]["SupplyTypeGuidance"][];
            /** Faqentries */
            faqEntries: components["schemas"]["FaqEntry"][];
            /** Programs */
            programs: components["schemas"]["Program"][];
            /** Limitsources */
            limitSources: components["schemas"]["LimitSource"][];
        };
        /** HTTPValidationError */
        HTTPValidationError: {
            /** Detail */
            detail?: components["schemas"]["ValidationError"][];
        };
        /** HealthReport */
        HealthReport: {
            database: components["schemas"]["ComponentState"];
            /** Sources */
            sources: components["schemas"]["ComponentHealth"][];
            /** Pushplatforms */
            pushPlatforms: components["schemas"]["ComponentHealth"][];
        };
        /** HelpLine */
        HelpLine: {
            name: components["schemas"]["LocalizedText"];
            /** Phonenumber */
            phoneNumber: string;
        };
        /** HouseholdLimits */
        HouseholdLimits: {
            /** Householdsize */
            householdSize: number;
            /**
             * Childcount
             * @description The children that qualify for the birth uplift. 2 means two or more.
             */
            childCount: number;
            income: components["schemas"]["IncomeLimit"];
            dualIncome: components["schemas"]["IncomeLimit"] | null;
            /** Assetskrw */
            assetsKrw: number;
            /** Carkrw */
            carKrw: number | null;
        };
        /** IncomeLimit */
        IncomeLimit: {
            /** Percent */
            percent: number;
            /** Monthlykrw */
            monthlyKrw: number;
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "ko" | "en";
        /** LimitSource */
        LimitSource: {
            name: components["schemas"]["LocalizedText"];
            /**
             * Effectivefrom
             * Format: date
             * @description The table applies to announcements that are posted on or after this date.
             */
            effectiveFrom: string;
            source: components["schemas"]["LocalizedText"];
        };
        /** LocalizedText */
        LocalizedText: {
            /** Ko */
            ko: string;
            /** En */
            en: string;
        };
        /** MonthlyPrices */
        MonthlyPrices: {
            /**
             * Items
             * @description Newest first.
             */
            items: components["schemas"]["Transaction"][];
            /**
             * Fetchedat
             * Format: date-time
             */
            fetchedAt: string;
            /**
             * Isprovisional
             * @description At `fetchedAt`, contracts of this month could still be reported.
             */
            isProvisional: boolean;
        };
        /** NewsItem */
        NewsItem: {
            /** Id */
            id: string;
            /** Title */
            title: string;
            /** Source */
            source: string;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
            tag: components["schemas"]["NewsTag"];
            /**
             * Summary
             * @description Plain text with one paragraph per line. Empty when the feed has no summary.
             */
            summary: string;
            /** Url */
            url: string;
        };
        /** NewsList */
        NewsList: {
            /** Items */
            items: components["schemas"]["NewsItem"][];
        };
        /**
         * NewsTag
         * @enum {string}
         */
        NewsTag: "policy" | "subscription" | "gyeonggi";
        /**
         * Platform
         * @enum {string}
         */
        Platform: "android" | "ios";
        /** ProcessStep */
        ProcessStep: {
            title: components["schemas"]["LocalizedText"];
            description: components["schemas"]["LocalizedText"];
            warning: components["schemas"]["LocalizedText"] | null;
        };
        /** Program */
        Program: {
            /** Id */
            id: string;
            /** Supplytypes */
            supplyTypes: components["schemas"]["SupplyType"][];
            name: components["schemas"]["LocalizedText"];
            note: components["schemas"]["LocalizedText"] | null;
            /** @default limited */
            carRule: components["schemas"]["CarRule"];
            /**
             * Isrealestateonly
             * @description The asset limit applies to real estate instead of total assets.
             * @default false
             */
            isRealEstateOnly: boolean;
            incomeTableName: components["schemas"]["LocalizedText"];
            /** Limits */
            limits: components["schemas"]["HouseholdLimits"][];
        };
        /**
         * RegionScope
         * @description How to read `regions`. It holds all 31 codes for `province` and for `unknown`.
         * @enum {string}
         */
        RegionScope: "listed" | "province" | "unknown";
        /** RequiredDocument */
        RequiredDocument: {
            /** Name */
            name: string;
            /** Note */
            note: string | null;
            /**
             * Isconditional
             * @description Only some applicants have to submit the document.
             * @default false
             */
            isConditional: boolean;
            /** Pdfpagenumber */
            pdfPageNumber: number | null;
        };
        /**
         * ScheduleStep
         * @description Dates and times are in Korean time.
         */
        ScheduleStep: {
            kind: components["schemas"]["ScheduleStepKind"];
            /** Label */
            label: string;
            /** Date */
            date: string | null;
            /** Time */
            time: string | null;
            /** Enddate */
            endDate: string | null;
            /** Endtime */
            endTime: string | null;
            /**
             * Note
             * @description The published text of a step that has no exact date.
             */
            note: string | null;
            /** Pdfpagenumber */
            pdfPageNumber: number | null;
        };
        /**
         * ScheduleStepKind
         * @enum {string}
         */
        ScheduleStepKind: "announcement" | "application" | "shortlist_result" | "document_submission" | "final_result" | "contract" | "move_in" | "other";
        /**
         * SourceStatus
         * @description The status in the source's list row. Only `closed` and `cancelled` override the dates.
         * @enum {string}
         */
        SourceStatus: "announced" | "open" | "closed" | "cancelled" | "unknown";
        /**
         * SupplyType
         * @enum {string}
         */
        SupplyType: "happy" | "national" | "integrated" | "permanent" | "purchased" | "jeonse" | "long_term_jeonse" | "presale" | "commercial" | "other";
        /** SupplyTypeGuidance */
        SupplyTypeGuidance: {
            supplyType: components["schemas"]["SupplyType"];
            /** Eligibility */
            eligibility: components["schemas"]["UsualEligibility"][];
            /** Documents */
            documents: components["schemas"]["UsualDocument"][];
        };
        /** SupplyUnit */
        SupplyUnit: {
            /** Regioncode */
            regionCode: string | null;
            /** Depositkrw */
            depositKrw: number | null;
            /** Monthlyrentkrw */
            monthlyRentKrw: number | null;
            /** Salepricekrw */
            salePriceKrw: number | null;
            /** Complexname */
            complexName: string | null;
            /** Districtcode */
            districtCode: string | null;
            /** Unittype */
            unitType: string | null;
            /** Category */
            category: string | null;
            /** Exclusiveaream2 */
            exclusiveAreaM2: number | null;
            /** Units */
            units: number | null;
            /**
             * Isminimumamount
             * @description The amounts are the lowest of the complex, not those of one unit type.
             * @default false
             */
            isMinimumAmount: boolean;
            /** Pdfpagenumber */
            pdfPageNumber: number | null;
        };
        /** Transaction */
        Transaction: {
            /** Districtcode */
            districtCode: string;
            /**
             * Neighborhood
             * @description The 법정동. Together with `complexName`, it identifies a complex within the district.
             */
            neighborhood: string;
            /** Complexname */
            complexName: string;
            dealType: components["schemas"]["DealType"];
            /**
             * Amountkrw
             * @description The sale price or the jeonse deposit.
             */
            amountKrw: number;
            /**
             * Monthlyrentkrw
             * @description Always 0: a lease with a monthly rent is not a jeonse.
             * @default 0
             */
            monthlyRentKrw: number;
            /** Aream2 */
            areaM2: number;
            /**
             * Floor
             * @description Negative below ground, and null if it was not reported.
             */
            floor: number | null;
            /**
             * Dealdate
             * Format: date
             */
            dealDate: string;
            /**
             * Isrenewal
             * @description The lease renews an earlier one, so its deposit can be below the market price.
             */
            isRenewal: boolean;
            /**
             * Isdirectdeal
             * @description The sale had no agent, so its price can differ from the market price.
             */
            isDirectDeal: boolean;
        };
        /**
         * UnitPrice
         * @description The amounts of one supply row. An unknown amount is null, never 0.
         */
        UnitPrice: {
            /** Regioncode */
            regionCode: string | null;
            /** Depositkrw */
            depositKrw: number | null;
            /** Monthlyrentkrw */
            monthlyRentKrw: number | null;
            /** Salepricekrw */
            salePriceKrw: number | null;
        };
        /** UsualDocument */
        UsualDocument: {
            name: components["schemas"]["LocalizedText"];
            note: components["schemas"]["LocalizedText"];
            /**
             * Isconditional
             * @default false
             */
            isConditional: boolean;
        };
        /** UsualEligibility */
        UsualEligibility: {
            category: components["schemas"]["LocalizedText"];
            /** Requirements */
            requirements: components["schemas"]["LocalizedText"][];
        };
        /** ValidationError */
        ValidationError: {
            /** Location */
            loc: (string | number)[];
            /** Message */
            msg: string;
            /** Error Type */
            type: string;
            /** Input */
            input?: unknown;
            /** Context */
            ctx?: Record<string, never>;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    list_announcements_announcements_get: {
        parameters: {
            query?: {
                /** @description The `nextSince` of the previous response. A value without a UTC offset is in Korean time. */
                since?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnnouncementList"];
                };
            };
            /** @description The body matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
        };
    };
    get_announcement_announcements__id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnnouncementDetail"];
                };
            };
            /** @description The body matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
        };
    };
    register_device_devices_put: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceRegistration"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The body cannot be decoded */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The body exceeds 8192 bytes */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_monthly_prices_prices_get: {
        parameters: {
            query: {
                /** @description The code of a 구, or of a city or county without 구. */
                district: string;
                type: components["schemas"]["DealType"];
                /** @description `YYYY-MM`: one of the last 12 months in Korea. */
                month: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MonthlyPrices"];
                };
            };
            /** @description These transactions have not been fetched from the ministry yet */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
        };
    };
    get_complex_history_prices_history_get: {
        parameters: {
            query: {
                /** @description The code of a 구, or of a city or county without 구. */
                district: string;
                type: components["schemas"]["DealType"];
                neighborhood: string;
                complexName: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ComplexHistory"];
                };
            };
            /** @description These transactions have not been fetched from the ministry yet */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
        };
    };
    get_guide_guide_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Guide"];
                };
            };
        };
    };
    list_news_news_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NewsList"];
                };
            };
        };
    };
    list_ads_ads_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdList"];
                };
            };
        };
    };
    get_health_health_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthReport"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthReport"];
                };
            };
        };
    };
}
