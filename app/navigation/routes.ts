import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {SourcePhoto} from '../../src/capture/sourcePhoto';
import type {Claim} from '../../src/claims/claim';
import type {PageRegion} from '../../src/reading/transcript';

export type TabParamList = {
  Map: {claimId: string} | undefined;
  Markers: undefined;
  Capture: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Review: {draftId: string};
  AddPage: {draftId: string; isRetake: boolean};
  Photo: {photo: SourcePhoto; region?: PageRegion};
  ClaimDetail: {claimId: string};
  ShareQr: {claimId: string};
  ScanQr: undefined;
  ImportPreview: {claim: Pick<Claim, 'name' | 'kind' | 'points'>};
  ReaderSettings: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    StackScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
