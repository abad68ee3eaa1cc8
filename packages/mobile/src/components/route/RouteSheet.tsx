// The sheet of Route Preview for a route that was found.
import type { Category, Route } from '@throughline/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Detent } from '../../helpers/sheetDetents';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SheetScrollView } from '../common/SheetScrollView';
import { CategoryChips } from '../search/CategoryChips';
import { AvoidOptions } from './AvoidOptions';
import { CorridorProgress } from './CorridorProgress';
import { GasGapNote } from './GasGapNote';
import { RouteOptionCards } from './RouteOptionCards';
import { RouteSummary } from './RouteSummary';
import { Section } from './Section';
import { ShareRouteButton } from './ShareRouteButton';
import { StepList } from './StepList';

/** On a shorter screen, a half-height sheet leaves too little of the map. */
const MIN_HALF_DETENT_SCREEN_HEIGHT = 700;

interface RouteSheetProps extends PropsWithChildren {
  routes: Route[];
  selectedRoute: Route;
  isCachingAllowed: boolean;
  topCardBottom: number;
  /** Null until the user moves the sheet. */
  detent: Detent | null;
  onDetentChange(detent: Detent): void;
  onSelectRoute(routeId: string): void;
  onSelectCategory(category: Category): void;
  onStartDrive(): void;
  onClose(): void;
}

/** Children are notes, shown before the alternatives. */
export function RouteSheet({
  routes,
  selectedRoute,
  isCachingAllowed,
  topCardBottom,
  detent,
  onDetentChange,
  onSelectRoute,
  onSelectCategory,
  onStartDrive,
  onClose,
  children,
}: RouteSheetProps): ReactNode {
  const { tw } = useTheme();
  const { height, isLandscape } = useScreenLayout();
  const defaultDetent =
    isLandscape || height >= MIN_HALF_DETENT_SCREEN_HEIGHT
      ? 'half'
      : 'collapsed';

  const actions = (
    <View style={tw`gap-3`}>
      <CorridorProgress
        route={selectedRoute}
        isCachingAllowed={isCachingAllowed}
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          label="Start drive"
          icon={Navigation}
          onPress={onStartDrive}
          style={tw`grow px-2.5`}
        />
        <ShareRouteButton route={selectedRoute} style={tw`grow px-2.5`} />
      </View>
    </View>
  );
  // The side panel is too short for a header that does not scroll.
  const header = (
    <>
      <RouteSummary route={selectedRoute} />
      {!isLandscape && <View style={tw`px-4 pb-3 pt-1`}>{actions}</View>}
    </>
  );

  return (
    <Sheet
      header={header}
      detent={detent ?? defaultDetent}
      onDetentChange={onDetentChange}
      onClose={onClose}
      topCardBottom={topCardBottom}
    >
      <SheetScrollView>
        <View style={tw`gap-3`}>
          {isLandscape && actions}
          {children}
          <GasGapNote route={selectedRoute} />
          {routes.length > 1 && (
            <RouteOptionCards
              routes={routes}
              selectedRouteId={selectedRoute.id}
              onSelect={onSelectRoute}
            />
          )}
          <Section title="Stops ahead">
            <View style={tw`-mx-4`}>
              <CategoryChips onPress={onSelectCategory} />
            </View>
          </Section>
          <AvoidOptions />
          <Section title="Steps">
            <StepList route={selectedRoute} />
          </Section>
        </View>
      </SheetScrollView>
    </Sheet>
  );
}
