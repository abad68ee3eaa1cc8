// Turn-by-turn guidance. Only the components whose text changes re-render on a fix.
import type { CameraMode, StopAhead } from '@throughline/shared';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '../components/common/Button';
import { Dialog } from '../components/common/Dialog';
import { PassThroughView } from '../components/common/PassThroughView';
import { ArrivalSheet } from '../components/drive/ArrivalSheet';
import { DriveBanner } from '../components/drive/DriveBanner';
import { DriveNotices } from '../components/drive/DriveNotices';
import { DriveSheet } from '../components/drive/DriveSheet';
import { StopCards } from '../components/drive/StopCards';
import { TopPanel } from '../components/route/TopPanel';
import { StopsAheadSheet } from '../components/stops/StopsAheadSheet';
import { DriveContext, useDriveState } from '../context/DriveContext';
import { useTheme } from '../context/ThemeContext';
import { useTrip, useTripState } from '../context/TripContext';
import type { Detent } from '../helpers/sheetDetents';
import { useMapCommand } from '../hooks/useMapCommand';
import { usePageEvent } from '../hooks/usePageEvent';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useStopChange } from '../hooks/useStopChange';

/** The distances in the list of stops change in increments of this length. */
const STOP_DISTANCE_INCREMENT_M = 50;

export function NavigationScreen(): ReactNode {
  const session = useTripState(state => state.session);
  return (
    session && (
      <DriveContext value={session}>
        <DriveView />
      </DriveContext>
    )
  );
}

function DriveView(): ReactNode {
  const { tw } = useTheme();
  const trip = useTrip();
  const { isLandscape, panel, safeArea } = useScreenLayout();
  const stopChange = useStopChange();
  const hasArrived = useDriveState(({ progress }) => progress.hasArrived);
  const pinnedPlace = useDriveState(
    state => state.trip.pinnedPlace?.place ?? null
  );
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [detent, setDetent] = useState<Detent>('collapsed');
  const [isShowingStops, setIsShowingStops] = useState(false);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const [topCardBottom, setTopCardBottom] = useState(0);

  useMapCommand({ type: 'setCameraMode', mode: cameraMode });
  useMapCommand({ type: 'setPin', place: pinnedPlace });
  usePageEvent('cameraReleased', () => setCameraMode('browse'));

  function selectStop(stop: StopAhead): void {
    setIsShowingStops(false);
    void stopChange.addStop(stop);
  }

  function renderSheet(): ReactNode {
    if (hasArrived) return <ArrivalSheet topCardBottom={topCardBottom} />;
    if (isShowingStops) {
      return (
        <DriveStopsSheet
          topCardBottom={topCardBottom}
          onSelect={selectStop}
          onClose={() => setIsShowingStops(false)}
        />
      );
    }
    return (
      <DriveSheet
        detent={detent}
        cameraMode={cameraMode}
        topCardBottom={topCardBottom}
        onDetentChange={setDetent}
        onCameraModeChange={setCameraMode}
        onShowStops={() => setIsShowingStops(true)}
        onBack={() => setIsConfirmingEnd(true)}
      />
    );
  }

  const isSheetOpen = isShowingStops || detent !== 'collapsed';
  const notices = !hasArrived && (
    <>
      <DriveNotices isChangingStop={stopChange.isChanging} />
      <StopCards stopChange={stopChange} />
    </>
  );

  return (
    <>
      <TopPanel onBottomChange={setTopCardBottom}>
        <DriveBanner isCompact={isSheetOpen} />
        {!isLandscape && !isSheetOpen && notices}
      </TopPanel>
      {isLandscape && (
        <PassThroughView
          style={[
            tw`absolute gap-2 px-2 pt-2`,
            {
              top: safeArea.top,
              left: panel.left + panel.width,
              right: safeArea.right,
            },
          ]}
        >
          {notices}
        </PassThroughView>
      )}
      {renderSheet()}
      {isConfirmingEnd && !hasArrived && (
        <Dialog
          title="End this drive?"
          message="Spoken turns will stop."
          onDismiss={() => setIsConfirmingEnd(false)}
        >
          <Button
            label="Keep driving"
            onPress={() => setIsConfirmingEnd(false)}
            style={tw`min-h-14`}
          />
          <Button
            label="End drive"
            variant="plainDanger"
            onPress={() => trip.endTrip()}
            style={tw`min-h-14`}
          />
        </Dialog>
      )}
    </>
  );
}

function DriveStopsSheet(
  props: Pick<
    ComponentProps<typeof StopsAheadSheet>,
    'topCardBottom' | 'onSelect' | 'onClose'
  >
): ReactNode {
  const { route, distanceAlongM } = useDriveState(({ trip, progress }) => ({
    route: trip.route,
    distanceAlongM:
      Math.round(progress.drive.distanceAlongM / STOP_DISTANCE_INCREMENT_M) *
      STOP_DISTANCE_INCREMENT_M,
  }));
  return (
    <StopsAheadSheet
      route={route}
      distanceAlongM={distanceAlongM}
      initialCategory="gas"
      isDriving
      {...props}
    />
  );
}
