// Opens an incoming link. During a drive it asks first.
import { toLonLat } from '@throughline/shared';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useMap } from '../context/MapContext';
import { useShowToast } from '../context/ToastContext';
import { useTrip, useTripSummary } from '../context/TripContext';
import { createPin, STREET_ZOOM } from '../helpers/places';
import { useResolvedLink, type LinkTarget } from '../hooks/useResolvedLink';
import type { IncomingLink } from '../navigation/types';
import { Button } from './common/Button';
import { Dialog } from './common/Dialog';

const FAILURE_MESSAGES = {
  expired: 'This link has expired',
  invalid: 'This link is incomplete — ask for a new one',
};

interface LinkOpenerProps {
  link: IncomingLink;
  /** Replaces the screens over the map. */
  onResetScreens(routes: { name: string; params?: object }[]): void;
  onDone(): void;
}

export function LinkOpener({
  link,
  onResetScreens,
  onDone,
}: LinkOpenerProps): ReactNode {
  const { bridge, store } = useMap();
  const showToast = useShowToast();
  const trip = useTrip();
  const { isDriving, destinationLabel } = useTripSummary();
  const { resolvedLink, retryRequest } = useResolvedLink(link);

  function showOverMap(...routes: { name: string; params: object }[]): void {
    onResetScreens([{ name: 'Map' }, ...routes]);
  }

  function openTarget(target: LinkTarget): void {
    if (target.type === 'route') {
      showOverMap({
        name: 'RoutePreview',
        params: { start: target.start, end: target.end },
      });
    } else if (target.type === 'search') {
      showOverMap({
        name: 'SearchResults',
        params: { query: target.query, center: target.center },
      });
    } else {
      showOverMap();
      store.setState({ droppedPin: createPin(target, target.label) });
      bridge.send({
        type: 'showPoint',
        point: toLonLat(target),
        zoom: STREET_ZOOM,
      });
    }
    onDone();
  }

  function keepDriving(): void {
    trip.resumeDrive();
    onDone();
  }

  const openUnlessDriving = useEffectEvent(() => {
    switch (resolvedLink.type) {
      case 'loading':
      case 'unreachable':
        return;
      case 'expired':
      case 'invalid':
        if (!isDriving) showOverMap();
        showToast(FAILURE_MESSAGES[resolvedLink.type]);
        return onDone();
      default:
        if (!isDriving) openTarget(resolvedLink);
    }
  });
  useEffect(() => openUnlessDriving(), [link, resolvedLink.type, isDriving]);

  if (resolvedLink.type === 'unreachable') {
    return (
      <Dialog
        title="Couldn’t open this link"
        message="Check your connection, then try again."
        onDismiss={onDone}
      >
        <Button label="Retry" onPress={retryRequest} />
        <Button label="Cancel" variant="plain" onPress={onDone} />
      </Dialog>
    );
  }
  if (!isDriving || !['route', 'pin', 'search'].includes(resolvedLink.type))
    return null;
  return (
    <Dialog
      title="Open this link?"
      message={`This ends your drive to ${destinationLabel}.`}
      onDismiss={keepDriving}
    >
      <Button label="Keep driving" onPress={keepDriving} />
      <Button
        label="End drive and open"
        variant="plainDanger"
        onPress={() => trip.endTrip()}
      />
    </Dialog>
  );
}
