import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Coordinate, Endpoint } from './geometry';
import type { HelpRequest } from './help';
import type { OpenedTrip } from './trip';

/** A trip, and the departure of it that the user chose. */
export interface SelectedTrip {
  id: string;
  serviceDate: string;
  stop: Coordinate;
  scheduledAtMs: number;
}

/** What the user was doing when an account became necessary. */
export type SignInReason =
  | 'addFavourite'
  | 'favourites'
  | 'alerts'
  | 'purchase'
  | 'tickets'
  | 'transfer'
  | 'purchaseHistory'
  | 'book'
  | 'booking'
  | 'contactDetails';

export type PlanStackParamList = {
  /** Each given endpoint replaces that field of the form; the search runs once both are set. */
  Plan:
    | { origin?: Endpoint; destination?: Endpoint; favouriteJourneyId?: string }
    | undefined;
  PlanResults: undefined;
};

export type HomeTabParamList = {
  PlanTab: NavigatorScreenParams<PlanStackParamList> | undefined;
  Nearby: { stopId?: string } | undefined;
  Tickets: undefined;
  Favourites: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  ItineraryDetail: OpenedTrip;
  /** Shows the trip of `useGuidedTripStore`. */
  Guidance: undefined;
  Line: { lineId: string; trip?: SelectedTrip };
  StopTimetable: { stopId: string; lineId?: string; headsign?: string };
  /** Without stationId the screen shows the current booking. */
  BikeBooking: { stationId?: string } | undefined;
  BuyTickets: { productId?: string; quantity?: number } | undefined;
  /** Asks for confirmation when the ticket has no active activation, then shows its code. */
  TicketValidation: { ticketId: string };
  ExpiredTickets: undefined;
  PurchaseHistory: undefined;
  AddFavouritePlace: undefined;
  Alerts: undefined;
  LineAlerts: { lineId: string; lineName: string };
  AlertDetail: { alertId: string };
  SignIn: { reason: SignInReason } | undefined;
  Help: HelpRequest | undefined;
  ContactDetails: undefined;
  ChangeEmail: undefined;
  Privacy: undefined;
  Attributions: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type HomeTabScreenProps<Name extends keyof HomeTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<HomeTabParamList, Name>,
    RootScreenProps<keyof RootStackParamList>
  >;

export type PlanStackScreenProps<Name extends keyof PlanStackParamList> =
  CompositeScreenProps<
    NativeStackScreenProps<PlanStackParamList, Name>,
    HomeTabScreenProps<keyof HomeTabParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
