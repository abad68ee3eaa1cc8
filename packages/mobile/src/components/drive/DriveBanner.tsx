// The banner of a drive: the next maneuver, or the reason that there is none.
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDriveState } from '../../context/DriveContext';
import { useMapState } from '../../context/MapContext';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SIGN_COLORS } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { ManeuverBanner } from './ManeuverBanner';

interface BannerMessageProps {
  /** A spinner is shown without one. */
  icon?: LucideIcon;
  title: string;
  detail?: string;
}

export function DriveBanner({ isCompact }: { isCompact: boolean }): ReactNode {
  const { tw, colors, shadows } = useTheme();
  const isOnline = useMapState(state => state.isOnline);
  const { hasArrived, isOffRoute, isRerouting } = useDriveState(
    ({ progress: { hasArrived, isOffRoute, isRerouting } }) => ({
      hasArrived,
      isOffRoute,
      isRerouting,
    })
  );

  function getMessage(): BannerMessageProps | null {
    if (hasArrived) return { icon: Flag, title: 'You have arrived' };
    if (!isOffRoute) return null;
    if (!isOnline)
      return {
        icon: CloudOff,
        title: 'Off route — reconnect to reroute',
        detail: 'Or head back to the blue line',
      };
    if (isRerouting) return { title: 'Rerouting…' };
    return {
      icon: RouteOff,
      title: 'Off route',
      detail: 'Trying again for a new route',
    };
  }

  const message = getMessage();
  const driveColor = isOffRoute ? colors.offRouteBanner : colors.banner;
  return (
    <View
      style={[
        tw`rounded-sheet`,
        shadows.floating,
        { backgroundColor: hasArrived ? SIGN_COLORS.green : driveColor },
      ]}
    >
      <View style={tw`overflow-hidden rounded-sheet`}>
        {message ? (
          <BannerMessage {...message} />
        ) : (
          <ManeuverBanner isCompact={isCompact} />
        )}
      </View>
    </View>
  );
}

function BannerMessage({
  icon: Icon,
  title,
  detail,
}: BannerMessageProps): ReactNode {
  const { tw, colors } = useTheme();
  useAnnouncement(title);
  return (
    <View
      accessible
      role="alert"
      style={tw`min-h-24 flex-row items-center gap-4 px-5 py-3`}
    >
      {Icon ? (
        <Icon size={40} color={colors.white} />
      ) : (
        <ActivityIndicator size="large" color={colors.white} />
      )}
      <View style={tw`flex-1 gap-0.5`}>
        <AppText
          variant={detail ? 'subtitle' : 'title'}
          color="white"
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="callout" color="white" maxFontSizeMultiplier={1.2}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
