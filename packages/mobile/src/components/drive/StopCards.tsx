// The stop ahead or the pinned place, with its distance and its actions.
import { formatDistance, PRIMARY_COLOR } from '@throughline/shared';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDrive, useDriveState } from '../../context/DriveContext';
import { useMapState } from '../../context/MapContext';
import { useTheme } from '../../context/ThemeContext';
import {
  computePinnedDistanceM,
  computeStopDistanceM,
} from '../../helpers/stopsAhead';
import type { StopChange } from '../../hooks/useStopChange';
import { selectStopAhead } from '../../services/trip/driveState';
import type { PinnedPlace } from '../../services/trip/types';
import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';
import { Touchable } from '../common/Touchable';
import { PlaceIcon } from '../place/PlaceIcon';

const BADGE_SIZE = 32;

export function StopCards({
  stopChange,
}: {
  stopChange: StopChange;
}): ReactNode {
  const { stopLabel, pinnedPlace } = useDriveState(state => ({
    stopLabel: selectStopAhead(state)?.label,
    pinnedPlace: state.trip.pinnedPlace,
  }));
  return (
    <>
      {stopLabel !== undefined && (
        <RoutedStopCard label={stopLabel} onRemove={stopChange.removeStop} />
      )}
      {pinnedPlace && (
        <PinnedPlaceCard
          pinnedPlace={pinnedPlace}
          onAdd={() => stopChange.addStop(pinnedPlace)}
        />
      )}
    </>
  );
}

function RoutedStopCard({
  label,
  onRemove,
}: {
  label: string;
  onRemove(): void;
}): ReactNode {
  const route = useDriveState(({ trip }) => trip.route);
  const stopDistanceM = useMemo(() => computeStopDistanceM(route), [route]);
  const distance = useDriveState(({ progress }) =>
    formatDistance(stopDistanceM - progress.drive.distanceAlongM)
  );
  return (
    <PlaceCard
      badge={
        <IconBadge
          icon={Plus}
          backgroundColor={PRIMARY_COLOR}
          size={BADGE_SIZE}
        />
      }
      title={label}
      detail={`Stop in ${distance}`}
    >
      <CardButton label="Remove stop" icon={X} onPress={onRemove} />
    </PlaceCard>
  );
}

function PinnedPlaceCard({
  pinnedPlace,
  onAdd,
}: {
  pinnedPlace: PinnedPlace;
  onAdd(): void;
}): ReactNode {
  const session = useDrive();
  const isOnline = useMapState(state => state.isOnline);
  const countdown = useDriveState(({ progress }) => {
    const distanceM = computePinnedDistanceM(pinnedPlace, progress.drive);
    return distanceM === null ? 'Passed' : `${formatDistance(distanceM)} away`;
  });
  return (
    <PlaceCard
      badge={<PlaceIcon place={pinnedPlace.place} size={BADGE_SIZE} />}
      title={pinnedPlace.place.name}
      detail={`Pinned · ${countdown}`}
    >
      {isOnline && (
        <CardButton label="Add as a stop" icon={Plus} onPress={onAdd} />
      )}
      <CardButton
        label="Remove pin"
        icon={X}
        onPress={() => session.setPinnedPlace(null)}
      />
    </PlaceCard>
  );
}

interface PlaceCardProps extends PropsWithChildren {
  badge: ReactNode;
  title: string;
  detail: string;
}

function PlaceCard({
  badge,
  title,
  detail,
  children,
}: PlaceCardProps): ReactNode {
  const { tw, shadows } = useTheme();
  return (
    <View
      style={[
        tw`max-w-full flex-row items-center self-start rounded-[18px] bg-card pl-3`,
        shadows.floating,
      ]}
    >
      {badge}
      <View accessible style={tw`shrink py-1 pl-2.5`}>
        <AppText
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
        <AppText
          variant="callout"
          color="secondary"
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

function CardButton({
  label,
  icon: Icon,
  onPress,
}: {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw`h-14 w-14 items-center justify-center`}
    >
      <Icon size={22} color={colors.secondary} strokeWidth={2.4} />
    </Touchable>
  );
}
