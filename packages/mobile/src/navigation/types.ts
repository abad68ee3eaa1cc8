// The screens of both navigators and their parameters.
import type {
  NavigationProp,
  NavigationState,
  PartialState,
  RouteProp,
  StackActionHelpers,
} from '@react-navigation/native';
import type {
  Category,
  DeepLink,
  Endpoint,
  LonLat,
  Place,
} from '@throughline/shared';

export type IncomingLink = DeepLink | { type: 'invalid' };

/** Full-screen pages. `Home` holds the map and stays mounted below the rest. */
export type RootParamList = {
  Home:
    { link?: IncomingLink; state?: PartialState<NavigationState> } | undefined;
  Settings: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

/** `position` stands for the user's current position, whatever it is. */
export type RouteEndpoint = Endpoint | 'position';

/** Screens that are drawn over the map. */
export type OverlayParamList = {
  Map: undefined;
  SearchResults: {
    query?: string;
    category?: Category;
    isAreaOnly?: boolean;
    /** Ranks by distance from this point instead of the map centre. */
    center?: LonLat;
    /** The chosen result becomes this endpoint of the Route Preview below. */
    endpointName?: 'start' | 'end';
  };
  PlaceDetail: { place: Place; isFromSearch?: boolean };
  /** Without `start`, the position is used if it is known. */
  RoutePreview: { start?: RouteEndpoint; end: RouteEndpoint };
  Navigation: undefined;
};

export type OverlayNavigation = NavigationProp<
  OverlayParamList & RootParamList
> &
  StackActionHelpers<OverlayParamList>;

export interface OverlayScreenProps<Name extends keyof OverlayParamList> {
  route: RouteProp<OverlayParamList, Name>;
  navigation: OverlayNavigation;
}
