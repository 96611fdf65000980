import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {SupplyType} from '../types/announcement.types';
import type {ComplexRouteParams} from '../types/price.types';

export type TabParamList = {
  Announcements: undefined;
  Prices: undefined;
  Guide: undefined;
  News: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AnnouncementDetail: {announcementId: string};
  PdfViewer: {announcementId: string; pageNumber?: number};
  Bookmarks: undefined;
  Alerts: undefined;
  NearbyPrices: {announcementId: string};
  Complex: ComplexRouteParams;
  Process: undefined;
  Limits: {supplyType: SupplyType} | undefined;
  Glossary: undefined;
  Article: {newsId: string};
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` everywhere.
    interface RootParamList extends RootStackParamList {}
  }
}
