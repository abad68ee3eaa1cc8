// An ordered list of event listeners.
import type { Unsubscribe } from '../../packages/mobile/src/services/platform';

export class ListenerList<Listener> {
  /** In order of subscription. Replaced on each change, never mutated. */
  listeners: readonly Listener[] = [];

  subscribe = (listener: Listener): Unsubscribe => {
    this.listeners = [...this.listeners, listener];
    return () => {
      this.listeners = this.listeners.filter(other => other !== listener);
    };
  };

  clear(): void {
    this.listeners = [];
  }
}
