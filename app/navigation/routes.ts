import type {Plot} from '@lopin/domain/plot';
import type {SearchRequest} from '@lopin/domain/search';
import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {SharedListing} from '../services/device/Device';

/** What the user reached for; the paywall leads with it. */
export type ProFeature =
  | 'geohazard'
  | 'planningDetail'
  | 'report'
  | 'municipalities'
  | 'zones'
  | 'zoneType'
  | 'moreResults'
  | 'export';

export type Routes = {
  Onboarding: undefined;
  /** `typed` opens the search bar with that text. */
  Map: {typed?: string} | undefined;
  Search: undefined;
  Saved: undefined;
  Settings: undefined;
  PlotSheet: {
    cadastralRef: string;
    /** When the caller has it, identity shows before the sheet arrives. */
    plot?: Plot;
    /** Opened by the share intake, which holds this many other plots one step back. */
    otherCandidates?: number;
  };
  Results: {request: SearchRequest; savedName?: string};
  OriginPicker: undefined;
  ShareIntake: {listing: SharedListing};
  Paywall: {feature?: ProFeature};
  SignIn: {reason?: 'save' | 'purchase' | 'expired'};
  Legal: {page: 'credits' | 'privacy' | 'terms'};
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<Routes>
>;
