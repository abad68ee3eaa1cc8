// How much of the selected route's map is saved for driving without signal.
import type { Route } from '@throughline/shared';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useMapState } from '../../context/MapContext';
import { useTheme } from '../../context/ThemeContext';
import {
  describeCorridor,
  type CorridorDescription,
} from '../../helpers/corridorText';
import type { ColorName } from '../../theme/theme';
import { AppText } from '../common/AppText';

const PHASE_STYLES: Record<
  CorridorDescription['phase'],
  { icon: LucideIcon; color: ColorName }
> = {
  downloading: { icon: Download, color: 'link' },
  waiting: { icon: CloudOff, color: 'warning' },
  complete: { icon: CircleCheck, color: 'success' },
  storageFull: { icon: TriangleAlert, color: 'warning' },
  unavailable: { icon: TriangleAlert, color: 'warning' },
};

const DEFERRED_DESCRIPTION: CorridorDescription = {
  phase: 'downloading',
  percent: 0,
  title: 'Caches when you start',
  detail: 'Another trip is unfinished',
};

interface CorridorProgressProps {
  route: Route;
  isCachingAllowed: boolean;
}

export function CorridorProgress({
  route,
  isCachingAllowed,
}: CorridorProgressProps): ReactNode {
  const { tw, colors } = useTheme();
  const { phase, percent, title, detail } = useMapState(
    useShallow(({ corridor }) =>
      isCachingAllowed
        ? describeCorridor(route, corridor)
        : DEFERRED_DESCRIPTION
    )
  );
  const { icon: Icon, color } = PHASE_STYLES[phase];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${title}. ${detail}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`gap-1.5`}
    >
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
        <View style={tw`flex-row items-center gap-1.5`}>
          <Icon size={15} color={colors[color]} strokeWidth={2.4} />
          <AppText variant="footnote" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        </View>
        <AppText
          variant="footnote"
          color="secondary"
          maxFontSizeMultiplier={1.3}
        >
          {detail}
        </AppText>
      </View>
      <View style={tw`h-1 overflow-hidden rounded-full bg-border`}>
        <View
          style={[
            tw`h-1 rounded-full`,
            { width: `${percent}%`, backgroundColor: colors[color] },
          ]}
        />
      </View>
    </View>
  );
}
