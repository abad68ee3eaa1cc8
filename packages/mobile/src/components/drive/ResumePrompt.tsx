// Offers to resume an interrupted trip.
import { formatDistance, formatDuration, PIN_COLOR } from '@throughline/shared';
import Flag from 'lucide-react-native/icons/flag';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMap, useMapState } from '../../context/MapContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useTrip, useTripState } from '../../context/TripContext';
import { formatElapsedTime } from '../../helpers/elapsedTime';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import type { TripCheckpoint } from '../../services/trip/types';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { IconBadge } from '../common/IconBadge';

const TRIP_ZOOM = 14;

export function ResumePrompt(): ReactNode {
  const isMapReady = useMapState(state => state.pageStatus === 'ready');
  const checkpoint = useTripState(state =>
    state.isResumePromptOpen ? state.unfinishedTrip : null
  );
  return isMapReady && checkpoint && <ResumeDialog checkpoint={checkpoint} />;
}

function ResumeDialog({
  checkpoint,
}: {
  checkpoint: TripCheckpoint;
}): ReactNode {
  const { tw } = useTheme();
  const trip = useTrip();
  const { bridge } = useMap();
  const { isLandscape } = useScreenLayout();
  const { getCurrentTimeMs } = useServices();
  // Guidance can continue behind the dialog, and moves `updatedAtMs` forward.
  const [elapsedMs] = useState(
    () => getCurrentTimeMs() - checkpoint.updatedAtMs
  );
  const { route, stepIndex, remainingDistanceM, remainingDurationS } =
    checkpoint;

  // After a relaunch, the map behind the dialog shows where the drive stopped.
  const point = route.steps[stepIndex]?.location;
  useEffect(() => {
    if (point && !bridge.isDriving())
      bridge.send({ type: 'showPoint', point, zoom: TRIP_ZOOM });
  }, [bridge, point]);

  return (
    <Dialog
      title="Resume your drive?"
      message={`You left off ${formatElapsedTime(elapsedMs)}.`}
      onDismiss={() => trip.resumeDrive()}
    >
      <View
        accessible
        style={tw`mb-3 flex-row items-center gap-3 rounded-2xl bg-alternate p-3.5`}
      >
        <IconBadge icon={Flag} backgroundColor={PIN_COLOR} size={40} />
        <View style={tw`flex-1`}>
          <AppText
            variant="headline"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {route.end.label}
          </AppText>
          <AppText
            variant="footnote"
            color="secondary"
            maxFontSizeMultiplier={1.4}
          >{`${formatDistance(remainingDistanceM)} · ${formatDuration(remainingDurationS)} to go`}</AppText>
        </View>
      </View>
      <View style={tw.style('gap-2', isLandscape && 'flex-row-reverse pb-2')}>
        <Button
          label="Resume drive"
          onPress={() => trip.resumeDrive()}
          style={tw`min-h-14 grow`}
        />
        <Button
          label="Discard"
          variant="plainDanger"
          onPress={() => trip.discardTrip()}
          style={tw`min-h-14 grow`}
        />
      </View>
    </Dialog>
  );
}
