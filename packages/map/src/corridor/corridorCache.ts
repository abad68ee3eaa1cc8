// Keeps the stored corridor downloading while the server is reachable, moves
// its window along a long route, and reports its status.
import type { CorridorStatus, MeasuredLine } from '@throughline/shared';
import type { ServerConnection } from '../api';
import { downloadTiles } from './downloadTiles';
import { planCorridor } from './planCorridor';
import type { StoredCorridor } from './storedCorridor';

/** The distance driven between two moves of the window. */
export const WINDOW_STEP_M = 20_000;

export interface CorridorCacheOptions {
  connection: ServerConnection;
  storedCorridor: StoredCorridor;
  onStatusChange(status: CorridorStatus | null): void;
}

/** No method may be called before the previous call has settled. */
export interface CorridorCache {
  cacheRoute(routeId: string, line: MeasuredLine, fromM: number): Promise<void>;
  /** Whether `cacheRoute` is due, after driving to `distanceAlongM`. */
  shouldMoveWindow(routeId: string, distanceAlongM: number): boolean;
  /** Deletes the expired tiles and downloads the missing ones. */
  synchronize(): Promise<void>;
  clear(): Promise<void>;
}

export function createCorridorCache({
  connection,
  storedCorridor,
  onStatusChange,
}: CorridorCacheOptions): CorridorCache {
  let downloadController = new AbortController();
  let reportedStatus: CorridorStatus | null = null;

  function reportStatus(
    status = storedCorridor.getStatus(connection.isOnline())
  ): void {
    reportedStatus = status;
    onStatusChange(status);
  }

  /** One message per percent, rather than one per tile. */
  function reportProgress(): void {
    const status = storedCorridor.getStatus(connection.isOnline());
    if (
      status?.phase !== 'downloading' ||
      computePercent(status) !== computePercent(reportedStatus)
    ) {
      reportStatus(status);
    }
  }

  function restartDownload(): void {
    downloadController.abort();
    reportStatus();
    if (!connection.isOnline()) return;

    const controller = new AbortController();
    const { signal } = controller;
    downloadController = controller;
    downloadTiles({
      connection,
      storedCorridor,
      signal,
      onProgress() {
        if (!signal.aborted) reportProgress();
      },
    }).catch(() => {
      if (signal.aborted) return;
      controller.abort();
      const status = storedCorridor.getStatus(connection.isOnline());
      reportStatus(status && { ...status, phase: 'unavailable' });
    });
  }

  function shouldMoveWindow(routeId: string, distanceAlongM: number): boolean {
    const record = storedCorridor.getRecord();
    return (
      record?.routeId === routeId &&
      distanceAlongM >= record.plan.fromM + WINDOW_STEP_M &&
      connection.isOnline() &&
      !reportedStatus?.isSavedToDestination
    );
  }

  /** A repeated command keeps the plan, and with it the tiles behind the car. */
  function isPlanCurrent(
    routeId: string,
    line: MeasuredLine,
    fromM: number
  ): boolean {
    const record = storedCorridor.getRecord();
    return (
      record?.routeId === routeId &&
      record.plan.routeLengthM === line.lengthM &&
      record.plan.fromM <= fromM &&
      !shouldMoveWindow(routeId, fromM)
    );
  }

  return {
    shouldMoveWindow,

    async cacheRoute(routeId, line, fromM) {
      downloadController.abort();
      const plan = isPlanCurrent(routeId, line, fromM)
        ? storedCorridor.getRecord()!.plan
        : planCorridor(line, fromM);
      await storedCorridor.replacePlan(routeId, plan);
      restartDownload();
    },

    async synchronize() {
      await storedCorridor.deleteExpiredTiles();
      restartDownload();
    },

    async clear() {
      downloadController.abort();
      await storedCorridor.clear();
      reportStatus();
    },
  };
}

function computePercent(status: CorridorStatus | null): number {
  if (!status) return 0;
  return Math.floor((100 * status.storedTileCount) / status.totalTileCount);
}
