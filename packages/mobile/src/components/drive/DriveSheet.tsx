// The bottom sheet of a drive, and the controls that float above it.
import type { CameraMode } from '@throughline/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import RouteIcon from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDrive, useDriveState } from '../../context/DriveContext';
import { useTheme } from '../../context/ThemeContext';
import { useTrip } from '../../context/TripContext';
import type { Detent } from '../../helpers/sheetDetents';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { Button } from '../common/Button';
import { PillButton } from '../common/PillButton';
import { RoundButton } from '../common/RoundButton';
import { Sheet } from '../common/Sheet';
import { SheetScrollView } from '../common/SheetScrollView';
import { Touchable } from '../common/Touchable';
import { ShareRouteButton } from '../route/ShareRouteButton';
import { StepList } from '../route/StepList';
import { RemainingDistance, RemainingDuration } from './RemainingSummary';
import { SpeedBadge } from './SpeedBadge';

const MIN_WIDE_PANEL_WIDTH = 360;
const CONTROL_COLUMN_WIDTH = 64;

interface DriveSheetProps {
  detent: Detent;
  cameraMode: CameraMode;
  topCardBottom: number;
  onDetentChange(detent: Detent): void;
  onCameraModeChange(mode: CameraMode): void;
  onShowStops(): void;
  onBack(): void;
}

export function DriveSheet({
  detent,
  cameraMode,
  topCardBottom,
  onDetentChange,
  onCameraModeChange,
  onShowStops,
  onBack,
}: DriveSheetProps): ReactNode {
  const { tw } = useTheme();
  const trip = useTrip();
  const { isLandscape, panel } = useScreenLayout();
  const isNarrow = panel.width < MIN_WIDE_PANEL_WIDTH;
  const isCollapsed = detent === 'collapsed';
  const isOverview = cameraMode === 'overview';
  const hasRoomForControls = isCollapsed || isLandscape;

  const header = (
    <View style={tw`-mt-1 flex-row items-center gap-2 px-4 pb-2`}>
      <Touchable
        accessibilityHint={isCollapsed ? 'Shows the steps' : 'Hides the steps'}
        aria-expanded={!isCollapsed}
        onPress={() => onDetentChange(isCollapsed ? 'expanded' : 'collapsed')}
        style={tw`min-h-14 flex-1 justify-center`}
      >
        <RemainingDuration isNarrow={isNarrow} />
        <RemainingDistance isNarrow={isNarrow} />
      </Touchable>
      <RoundButton
        label="Route overview"
        icon={RouteIcon}
        color={isOverview ? 'link' : 'text'}
        aria-selected={isOverview}
        isLarge
        isOnSheet
        onPress={() => {
          onCameraModeChange(isOverview ? 'follow' : 'overview');
          onDetentChange('collapsed');
        }}
      />
      <Button
        label="End"
        variant="danger"
        onPress={() => trip.endTrip()}
        style={tw.style(
          'min-h-14 rounded-full',
          isNarrow ? 'min-w-16 px-2' : 'px-6'
        )}
      />
    </View>
  );
  const controls = (
    <>
      <MuteButton />
      <RoundButton
        label="Stops ahead"
        icon={Search}
        isLarge
        onPress={onShowStops}
      />
    </>
  );
  const accessory =
    cameraMode === 'follow' ? (
      <SpeedBadge />
    ) : (
      <PillButton
        label="Re-center"
        icon={Navigation}
        onPress={() => onCameraModeChange('follow')}
        style={tw`ml-2 min-h-14 px-5`}
      />
    );

  return (
    <Sheet
      header={header}
      detent={detent}
      onDetentChange={onDetentChange}
      onClose={isCollapsed ? onBack : () => onDetentChange('collapsed')}
      topCardBottom={topCardBottom}
      rightClearance={isOverview ? CONTROL_COLUMN_WIDTH : 0}
      controls={hasRoomForControls && controls}
      accessory={hasRoomForControls && accessory}
    >
      <SheetScrollView>
        <RemainingSteps />
      </SheetScrollView>
    </Sheet>
  );
}

function MuteButton(): ReactNode {
  const session = useDrive();
  const isMuted = useDriveState(({ trip }) => trip.isMuted);
  return (
    <RoundButton
      label={isMuted ? 'Unmute' : 'Mute'}
      icon={isMuted ? VolumeX : Volume2}
      color={isMuted ? 'error' : 'text'}
      isLarge
      onPress={() => session.setMuted(!isMuted)}
    />
  );
}

function RemainingSteps(): ReactNode {
  const { tw } = useTheme();
  const { route, stepIndex } = useDriveState(({ trip, progress }) => ({
    route: trip.route,
    stepIndex: progress.stepIndex,
  }));
  return (
    <>
      <StepList route={route} firstStepIndex={stepIndex + 1} />
      <ShareRouteButton route={route} style={tw`mt-2 min-h-14`} />
    </>
  );
}
