// Centres the map on the user's position.
import { toLonLat } from '@throughline/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useMap, useMapState } from '../context/MapContext';
import { useRequestPosition } from '../hooks/useRequestPosition';
import { RoundButton } from './common/RoundButton';

const POSITION_ZOOM = 16;

export function LocateButton(): ReactNode {
  const { bridge } = useMap();
  const requestPosition = useRequestPosition();
  const isLocating = useMapState(state => state.isLocating);
  const hasPosition = useMapState(state => state.position !== null);

  async function showPosition(): Promise<void> {
    const fix = await requestPosition();
    if (fix)
      bridge.send({
        type: 'showPoint',
        point: toLonLat(fix),
        minZoom: POSITION_ZOOM,
      });
  }

  return (
    <RoundButton
      label="Locate me"
      icon={LocateFixed}
      color={hasPosition ? 'link' : 'text'}
      isBusy={isLocating}
      onPress={showPosition}
    />
  );
}
