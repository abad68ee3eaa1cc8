// The sheet of Route Preview while there is no route to show.
import type { RequestErrorCode, RoadClass } from '@throughline/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RouteOff from 'lucide-react-native/icons/route-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMapState } from '../../context/MapContext';
import { useTheme } from '../../context/ThemeContext';
import { describeAvoidedRoads } from '../../helpers/routeDisplay';
import type { RouteOutcome } from '../../hooks/usePlannedRoutes';
import { useRequestPosition } from '../../hooks/useRequestPosition';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SheetScrollView } from '../common/SheetScrollView';
import {
  StatusMessage,
  type StatusMessageProps,
} from '../common/StatusMessage';

const FAILURE_TITLE = "Couldn't find a drivable route";
const FAILURE_DETAILS: Partial<Record<RequestErrorCode, string>> = {
  no_route: 'No road connects these places. Try a point closer to a road.',
  offline: 'Check your connection, then try again.',
  timeout: 'Check your connection, then try again.',
  rate_limited: 'Too many requests. Wait a moment, then try again.',
};

interface RouteStatusSheetProps {
  outcome: Exclude<RouteOutcome, { type: 'found' }>;
  /** The endpoint that stands for the position. */
  missingEndpointName: 'start' | 'end';
  avoid: RoadClass[];
  topCardBottom: number;
  onSearch(): void;
  onRetry(): void;
  onUseNormalRoute(): void;
  onClose(): void;
}

export function RouteStatusSheet(props: RouteStatusSheetProps): ReactNode {
  const { outcome, topCardBottom, onClose } = props;
  return (
    <Sheet
      header={null}
      detent="half"
      topCardBottom={topCardBottom}
      onClose={onClose}
    >
      <SheetScrollView>
        {outcome.type === 'needsPosition' && <EndpointRequest {...props} />}
        {outcome.type === 'loading' && (
          <StatusMessage title="Finding routes…" />
        )}
        {outcome.type === 'failed' && (
          <StatusMessage {...describeFailure(outcome.code, props)} />
        )}
      </SheetScrollView>
    </Sheet>
  );
}

function describeFailure(
  code: RequestErrorCode,
  { avoid, onRetry, onUseNormalRoute }: RouteStatusSheetProps
): StatusMessageProps {
  if (code === 'outside_coverage') {
    return {
      icon: Globe,
      title: 'Outside coverage',
      detail: 'Choose a start and a destination in the United States.',
    };
  }
  if (code === 'no_route' && avoid.length > 0) {
    return {
      icon: RouteOff,
      title: `No route avoids ${describeAvoidedRoads(avoid)}`,
      detail: 'Your route options stay the same for other trips.',
      action: { label: 'Show the normal route', onPress: onUseNormalRoute },
    };
  }
  return {
    icon: code === 'offline' ? CloudOff : RouteOff,
    title: FAILURE_TITLE,
    detail: FAILURE_DETAILS[code] ?? 'Directions aren’t available right now.',
    action: { label: 'Retry', onPress: onRetry },
  };
}

function EndpointRequest({
  missingEndpointName,
  onSearch,
}: RouteStatusSheetProps): ReactNode {
  const { tw } = useTheme();
  const requestPosition = useRequestPosition();
  const isLocating = useMapState(state => state.isLocating);
  const isStart = missingEndpointName === 'start';
  return (
    <View style={tw`gap-2 pt-1`}>
      <AppText role="heading" variant="title">
        {isStart ? 'Where are you starting?' : 'Where are you going?'}
      </AppText>
      <AppText variant="callout" color="secondary" style={tw`mb-2`}>
        The server uses your start point only to find the route.
      </AppText>
      <Button
        label="Use my location"
        icon={LocateFixed}
        isBusy={isLocating}
        onPress={requestPosition}
      />
      <Button
        label={isStart ? 'Search a start point' : 'Search a destination'}
        variant="secondary"
        icon={Search}
        onPress={onSearch}
      />
    </View>
  );
}
