// The sheet of Route Preview while there is no route to show.
import type { RequestErrorCode, RoadClass } from '@throughline/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RouteOff from 'lucide-react-native/icons/route-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useMapState } from '../../context/MapContext';
import { useTheme } from '../../context/ThemeContext';
import { describeAvoidedRoads } from '../../helpers/routeDisplay';
import type { RouteOutcome } from '../../hooks/usePlannedRoutes';
import { useRequestPosition } from '../../hooks/useRequestPosition';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import {
  StatusMessage,
  type StatusMessageProps,
} from '../common/StatusMessage';
import { AvoidOptions } from './AvoidOptions';

/** The sheet's own padding, and the space above it for the attribution. */
const SHEET_CHROME_HEIGHT = 60;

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
  const { tw } = useTheme();
  const { height, safeArea } = useScreenLayout();
  const maxHeight =
    height - topCardBottom - safeArea.bottom - SHEET_CHROME_HEIGHT;

  // As the header, the content sets the height of the sheet.
  const content = (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ maxHeight }}
      contentContainerStyle={tw`px-4 pb-1`}
    >
      {outcome.type === 'needsPosition' && <EndpointRequest {...props} />}
      {outcome.type === 'loading' && <StatusMessage title="Finding routes…" />}
      {outcome.type === 'failed' && (
        <StatusMessage {...describeFailure(outcome.code, props)} />
      )}
      {outcome.type === 'failed' && outcome.code !== 'outside_coverage' && (
        <AvoidOptions />
      )}
    </ScrollView>
  );
  return (
    <Sheet
      header={content}
      detent="collapsed"
      topCardBottom={topCardBottom}
      onClose={onClose}
    />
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
      <AppText
        variant="callout"
        color="secondary"
        maxFontSizeMultiplier={1.5}
        style={tw`mb-2`}
      >
        Directions need both ends of the trip.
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
