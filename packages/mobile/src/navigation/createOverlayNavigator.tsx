// A stack navigator that draws its focused screen over the map. A native stack
// cannot: its screens do not pass touches to a view behind them.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PassThroughView } from '../components/common/PassThroughView';
import { useTheme } from '../context/ThemeContext';
import type { OverlayNavigation, OverlayParamList } from './types';

type Empty = Record<string, never>;
type State = StackNavigationState<ParamListBase>;
type NavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  State,
  Empty,
  Empty,
  unknown
>;

function OverlayNavigator(props: NavigatorProps): ReactNode {
  const { tw } = useTheme();
  const { state, descriptors, NavigationContent } = useNavigationBuilder<
    State,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    Empty,
    Empty
  >(StackRouter, props);

  // Lower screens stay mounted, so that going back restores them as they were.
  return (
    <NavigationContent>
      {state.routes.map((route, index) => (
        <PassThroughView
          key={route.key}
          style={tw.style(
            'absolute inset-0',
            index !== state.index && 'hidden'
          )}
        >
          {descriptors[route.key]?.render()}
        </PassThroughView>
      ))}
    </NavigationContent>
  );
}

export function createOverlayNavigator(): TypedNavigator<{
  ParamList: OverlayParamList;
  NavigatorID: undefined;
  State: StackNavigationState<OverlayParamList>;
  ScreenOptions: Empty;
  EventMap: Empty;
  NavigationList: Record<keyof OverlayParamList, OverlayNavigation>;
  Navigator: typeof OverlayNavigator;
}> {
  return createNavigatorFactory(OverlayNavigator)();
}
