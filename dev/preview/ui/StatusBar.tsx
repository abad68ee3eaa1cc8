// The phone's status bar: its clock, signal strength and battery.
import { formatClockTime } from '@throughline/shared';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SimulatedPhone } from '../phone/simulatedPhone';

const SIGNAL_BAR_COUNTS = { online: 4, hanging: 1, offline: 0 };
const CLOCK_REFRESH_INTERVAL_MS = 250;
const MAX_COMPACT_HEIGHT = 24;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function StatusBar({
  phone,
  height,
}: {
  phone: SimulatedPhone;
  height: number;
}): ReactElement {
  const signal = useStore(phone.store, state => state.signal);
  const time = useSyncExternalStore(subscribeToClock, () =>
    formatClockTime(phone.device.clock.getTimeMs()).replace(/ [AP]M$/, '')
  );

  return (
    <div
      className="status-bar"
      data-compact={height <= MAX_COMPACT_HEIGHT}
      style={{ height }}
    >
      <span>{time}</span>
      <svg viewBox="0 0 54 13" aria-hidden>
        {[0, 1, 2, 3].map(index => (
          <rect
            key={index}
            x={index * 5}
            y={8 - index * 2.4}
            width={3.4}
            height={4.5 + index * 2.4}
            rx={1}
            opacity={index < SIGNAL_BAR_COUNTS[signal] ? 1 : 0.25}
          />
        ))}
        <g fill="none" stroke="currentColor" opacity={0.4}>
          <rect x={27.5} y={0.5} width={23} height={12} rx={3.8} />
          <path d="M52.5 5v3" strokeWidth={1.5} strokeLinecap="round" />
        </g>
        <rect x={29} y={2} width={20} height={9} rx={2.4} />
      </svg>
    </div>
  );
}
