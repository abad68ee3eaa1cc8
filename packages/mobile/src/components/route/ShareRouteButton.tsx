// Shares a link to a route, or offers its destination if the link fails.
import {
  buildCoordinatesLink,
  buildRouteLink,
  type Route,
} from '@throughline/shared';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useMap } from '../../context/MapContext';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useTrip } from '../../context/TripContext';
import { useHasShortLabels } from '../../hooks/useHasShortLabels';
import { createSharedRoute } from '../../services/routeSharing';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface ShareRouteButtonProps {
  route: Route;
  style?: StyleProp<ViewStyle>;
}

export function ShareRouteButton({
  route,
  style,
}: ShareRouteButtonProps): ReactNode {
  const { serverUrl } = useServices();
  const { bridge } = useMap();
  const trip = useTrip();
  const hasShortLabels = useHasShortLabels();
  const showToast = useShowToast();
  const [status, setStatus] = useState<'idle' | 'creating' | 'failed'>('idle');

  async function shareLink(link: string): Promise<void> {
    await trip.shareText(link).catch(() => showToast('Couldn’t open sharing'));
    // iOS presents the share sheet from the dialog, which must stay until then.
    setStatus('idle');
  }

  async function shareRoute(): Promise<void> {
    setStatus('creating');
    const id = await createSharedRoute(bridge, route).catch(() => null);
    if (id === null) setStatus('failed');
    else await shareLink(buildRouteLink(serverUrl, id));
  }

  return (
    <>
      <Button
        label={hasShortLabels ? 'Share' : 'Share route'}
        aria-label="Share route"
        variant="secondary"
        icon={Share}
        isBusy={status === 'creating'}
        onPress={shareRoute}
        style={style}
      />
      {status === 'failed' && (
        <Dialog
          title="Couldn’t create a link"
          message={`You can share the coordinates of ${route.end.label} instead.`}
          onDismiss={() => setStatus('idle')}
        >
          <Button
            label="Share coordinates"
            onPress={() =>
              shareLink(buildCoordinatesLink(serverUrl, route.end))
            }
          />
          <Button
            label="Cancel"
            variant="plain"
            onPress={() => setStatus('idle')}
          />
        </Dialog>
      )}
    </>
  );
}
