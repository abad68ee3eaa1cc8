// The steps of a route, each with the distance that follows its maneuver.
import { formatDistance, type Route } from '@throughline/shared';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getArrivalLabel } from '../../helpers/bannerContent';
import { AppText } from '../common/AppText';
import { ManeuverIcon } from './ManeuverIcon';

interface StepListProps {
  route: Route;
  firstStepIndex?: number;
}

export function StepList({
  route,
  firstStepIndex = 0,
}: StepListProps): ReactNode {
  return (
    <View role="list" aria-label="Steps">
      {route.steps.map(
        (_step, index) =>
          index >= firstStepIndex && (
            <StepRow key={index} route={route} stepIndex={index} />
          )
      )}
    </View>
  );
}

/** A non-breaking hyphen stops "I-10" from wrapping after "I-". */
function keepRouteNumbersWhole(instruction: string): string {
  return instruction.replace(/([A-Z])-(\d)/g, '$1\u2011$2');
}

const StepRow = memo(function StepRow({
  route,
  stepIndex,
}: {
  route: Route;
  stepIndex: number;
}): ReactNode {
  const { tw, colors } = useTheme();
  const step = route.steps[stepIndex]!;
  const isArrival = step.maneuver === 'arrive';
  const isLast = stepIndex === route.steps.length - 1;
  return (
    <View
      accessible
      role="listitem"
      style={tw.style(
        'min-h-12 flex-row items-center gap-3 py-2.5',
        !isLast && 'border-b border-border'
      )}
    >
      <ManeuverIcon
        route={route}
        stepIndex={stepIndex}
        size={26}
        color={isArrival ? colors.pin : colors.text}
      />
      <View style={tw`flex-1`}>
        <AppText maxFontSizeMultiplier={1.5}>
          {keepRouteNumbersWhole(step.instruction)}
        </AppText>
        {isArrival && (
          <AppText
            variant="footnote"
            color="secondary"
            maxFontSizeMultiplier={1.5}
          >
            {getArrivalLabel(route, stepIndex)}
          </AppText>
        )}
      </View>
      {!isArrival && (
        <AppText
          variant="footnote"
          color="secondary"
          isTabular
          maxFontSizeMultiplier={1.5}
        >
          {formatDistance(step.distanceM)}
        </AppText>
      )}
    </View>
  );
});
