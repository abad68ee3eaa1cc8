// The hours, address, phone, website and coordinates of a place.
import { formatCoordinates, type Place } from '@throughline/shared';
import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { parsePhone, parseWebsite } from '../../helpers/contact';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { DetailRow } from './DetailRow';
import { HoursRow } from './HoursRow';

export function PlaceFacts({ place }: { place: Place }): ReactNode {
  const [firstAddressLine, secondAddressLine] = [
    place.address,
    place.locality,
  ].filter(Boolean);
  const phone = parsePhone(place.phone);
  const website = parseWebsite(place.website);

  return (
    <>
      {place.hours !== undefined && <HoursRow place={place} />}
      {firstAddressLine !== undefined && (
        <DetailRow icon={MapPin}>
          <AppText selectable>{firstAddressLine}</AppText>
          {secondAddressLine !== undefined && (
            <AppText selectable variant="footnote" color="secondary">
              {secondAddressLine}
            </AppText>
          )}
        </DetailRow>
      )}
      {phone && <LinkRow icon={Phone} action="Call" {...phone} />}
      {website && <LinkRow icon={Globe} action="Open website" {...website} />}
      <DetailRow icon={Crosshair}>
        <AppText selectable>{formatCoordinates(place)}</AppText>
      </DetailRow>
    </>
  );
}

interface LinkRowProps {
  icon: LucideIcon;
  action: string;
  label: string;
  url: string;
}

function LinkRow({ icon, action, label, url }: LinkRowProps): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      aria-label={`${action} ${label}`}
      onPress={() => openUrl(url)}
    >
      <DetailRow icon={icon}>
        <AppText color="link" numberOfLines={1}>
          {label}
        </AppText>
      </DetailRow>
    </Touchable>
  );
}
