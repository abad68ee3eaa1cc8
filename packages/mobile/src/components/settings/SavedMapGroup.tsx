// The size of the cached corridor, and the action that clears it.
import { formatMegabytes } from '@throughline/shared';
import { useState, type ReactNode } from 'react';
import { useMap, useMapState } from '../../context/MapContext';
import { useShowToast } from '../../context/ToastContext';
import { useTripSummary } from '../../context/TripContext';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function SavedMapGroup(): ReactNode {
  const { bridge } = useMap();
  const showToast = useShowToast();
  const { destinationLabel } = useTripSummary();
  const size = useMapState(
    ({ corridor }) => corridor && formatMegabytes(corridor.storedBytes)
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function clearSavedMap(): void {
    setIsConfirming(false);
    bridge.request('clearCorridor', {}).then(
      () => showToast('Saved map cleared'),
      () => showToast('Couldn’t clear the saved map')
    );
  }

  return (
    <>
      <SettingsGroup
        title="Saved map"
        footnote="The map along your latest route is saved for driving without signal. It is removed after 7 days."
      >
        <SettingsRow label="Size" value={size ?? 'Nothing saved'} />
        {size !== null && (
          <SettingsRow
            label="Clear saved map"
            color="error"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </SettingsGroup>
      {isConfirming && (
        <Dialog
          title="Clear the saved map?"
          message={
            destinationLabel === null
              ? 'Your next route is saved when you preview it.'
              : `Your drive to ${destinationLabel} needs a connection to save it again.`
          }
          onDismiss={() => setIsConfirming(false)}
        >
          <Button label="Clear" variant="danger" onPress={clearSavedMap} />
          <Button
            label="Cancel"
            variant="plain"
            onPress={() => setIsConfirming(false)}
          />
        </Dialog>
      )}
    </>
  );
}
