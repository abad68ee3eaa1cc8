// The next maneuver: arrow, distance, road, exit, lanes and what follows.
import { formatDistance, formatDistanceParts } from '@throughline/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useDriveState } from '../../context/DriveContext';
import { useTheme } from '../../context/ThemeContext';
import { getBannerContent } from '../../helpers/bannerContent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SIGN_COLORS } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { ManeuverIcon } from '../route/ManeuverIcon';
import { LaneRow } from './LaneRow';
import { RoadShield } from './RoadShield';

/** Farther from the maneuver, the road can have other lanes. */
const LANE_DISTANCE_M = 1200;
/** A shorter screen has room for one row below the maneuver, and a smaller arrow. */
export const MIN_SPACIOUS_SCREEN_HEIGHT = 600;

/** A compact banner leaves the rest of the screen to an open sheet. */
export function ManeuverBanner({
  isCompact,
}: {
  isCompact: boolean;
}): ReactNode {
  const { tw, colors } = useTheme();
  const isSpacious = useScreenLayout().height >= MIN_SPACIOUS_SCREEN_HEIGHT;
  const { route, stepIndex, isNear, isChained } = useDriveState(
    ({ trip, progress }) => ({
      route: trip.route,
      stepIndex: Math.min(progress.stepIndex + 1, trip.route.steps.length - 1),
      isNear: progress.distanceToManeuverM <= LANE_DISTANCE_M,
      isChained: progress.isNextManeuverChained,
    })
  );
  const step = route.steps[stepIndex]!;
  const { title, shields, exitLabel } = getBannerContent(route, stepIndex);
  const lanes =
    !isCompact && isNear && step.lanes?.some(lane => lane.isValid)
      ? step.lanes
      : undefined;
  const followingStep =
    !isCompact && isChained && (isSpacious || !lanes)
      ? route.steps[stepIndex + 1]
      : undefined;
  const isLarge = isSpacious && !isCompact;
  useAnnouncement(step.instruction);

  return (
    <>
      <LabelledManeuver instruction={step.instruction} isLarge={isLarge}>
        <ManeuverIcon
          route={route}
          stepIndex={stepIndex}
          size={isLarge ? 60 : 48}
          color={colors.white}
        />
        <View style={tw`flex-1`}>
          <View
            style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}
          >
            <ManeuverDistance isLarge={isLarge} />
            {exitLabel !== undefined && (
              <View
                style={[
                  tw`shrink rounded-lg border border-white px-2 py-0.5`,
                  { backgroundColor: SIGN_COLORS.green },
                ]}
              >
                <AppText
                  variant="headline"
                  color="white"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                >
                  {exitLabel}
                </AppText>
              </View>
            )}
          </View>
          <View
            style={tw.style(
              'flex-row items-center gap-x-2',
              !isCompact && 'flex-wrap'
            )}
          >
            {shields
              .slice(0, isCompact ? 1 : undefined)
              .map((roadRef, index) => (
                <RoadShield key={index} roadRef={roadRef} />
              ))}
            {title !== '' && (
              <AppText
                variant="subtitle"
                color="white"
                numberOfLines={isCompact ? 1 : 2}
                maxFontSizeMultiplier={isLarge ? 1.4 : 1.15}
                style={tw`shrink`}
              >
                {title}
              </AppText>
            )}
          </View>
        </View>
      </LabelledManeuver>
      {lanes && <LaneRow lanes={lanes} modifier={step.modifier} />}
      {followingStep && (
        <View
          accessible
          aria-label={`Then ${followingStep.instruction}`}
          style={tw.style(
            'h-11 flex-row items-center gap-2 bg-black/30 px-5',
            lanes && 'border-t border-white/10'
          )}
        >
          <AppText variant="headline" color="white" maxFontSizeMultiplier={1.3}>
            Then
          </AppText>
          <ManeuverIcon
            route={route}
            stepIndex={stepIndex + 1}
            size={24}
            color={colors.white}
          />
          <AppText
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={tw`flex-1`}
          >
            {getBannerContent(route, stepIndex + 1).title ||
              followingStep.refs?.[0]}
          </AppText>
        </View>
      )}
    </>
  );
}

/** The label changes with the distance, without re-rendering the children. */
function LabelledManeuver({
  instruction,
  isLarge,
  children,
}: PropsWithChildren<{ instruction: string; isLarge: boolean }>): ReactNode {
  const { tw } = useTheme();
  const distance = useDriveState(({ progress }) =>
    formatDistance(progress.distanceToManeuverM)
  );
  return (
    <View
      accessible
      role="heading"
      aria-label={`In ${distance}: ${instruction}`}
      style={tw.style(
        'flex-row items-center',
        isLarge ? 'gap-4 px-4 pb-4 pt-3' : 'gap-3 px-3 py-2'
      )}
    >
      {children}
    </View>
  );
}

function ManeuverDistance({ isLarge }: { isLarge: boolean }): ReactNode {
  const { tw } = useTheme();
  const { value, unit } = useDriveState(({ progress }) =>
    formatDistanceParts(progress.distanceToManeuverM)
  );
  return (
    <View style={tw`flex-row items-baseline gap-1.5`}>
      <AppText
        variant="display"
        color="white"
        isTabular
        maxFontSizeMultiplier={1.15}
        style={isLarge && { fontSize: 38, lineHeight: 46 }}
      >
        {value}
      </AppText>
      <AppText variant="subtitle" color="white" maxFontSizeMultiplier={1.15}>
        {unit}
      </AppText>
    </View>
  );
}
