// Records the messages between the app and the page, as both send them.
import type {
  AppMessage,
  PageMessage,
  Route,
  RouteLine,
  RouteResponse,
} from '@throughline/shared';
import { ListenerList } from '../../fakes/listenerList';

export type BridgeMessage = AppMessage | PageMessage;
export type BridgeMessageOfType<Type> = Extract<BridgeMessage, { type: Type }>;

/** Keeps the memory of a long drive flat. */
const MAX_MESSAGES_PER_TYPE = 500;
const RECENT_REQUEST_DURATION_MS = 1500;

export class BridgeLog {
  readonly messageEvents = new ListenerList<(message: BridgeMessage) => void>();
  private readonly messagesByType = new Map<string, BridgeMessage[]>();
  /** Kept across launches, since a resumed trip requests no route. */
  private readonly routesById = new Map<string, Route>();
  private routeRequest: { id: number; sentAtMs: number } | null = null;

  record(json: string): void {
    const message = JSON.parse(json) as BridgeMessage;
    const messages = this.messagesByType.get(message.type) ?? [];
    messages.push(message);
    if (messages.length > MAX_MESSAGES_PER_TYPE) messages.shift();
    this.messagesByType.set(message.type, messages);
    this.trackRouteRequest(message);
    for (const listener of this.messageEvents.listeners) listener(message);
  }

  /** Oldest first. */
  getMessages<Type extends BridgeMessage['type']>(
    type: Type
  ): BridgeMessageOfType<Type>[] {
    return (this.messagesByType.get(type) ?? []) as BridgeMessageOfType<Type>[];
  }

  getLatest<Type extends BridgeMessage['type']>(
    type: Type
  ): BridgeMessageOfType<Type> | undefined {
    return this.getMessages(type).at(-1);
  }

  getSelectedRoute(): RouteLine | undefined {
    const routeId = this.getLatest('setSelectedRoute')?.routeId;
    return this.getLatest('setRoutes')?.routes.find(({ id }) => id === routeId);
  }

  /** The route with its steps, if the page ever answered with it. */
  findRoute(routeId: string): Route | undefined {
    return this.routesById.get(routeId);
  }

  /** Whether a route request is unanswered, and too new to be hanging. */
  isRouteRequestRecent(): boolean {
    return (
      this.routeRequest !== null &&
      Date.now() - this.routeRequest.sentAtMs < RECENT_REQUEST_DURATION_MS
    );
  }

  clearMessages(): void {
    this.messagesByType.clear();
    this.routeRequest = null;
  }

  private trackRouteRequest(message: BridgeMessage): void {
    if (message.type === 'request' && message.method === 'findRoutes') {
      this.routeRequest = { id: message.id, sentAtMs: Date.now() };
    } else if ('id' in message && message.id === this.routeRequest?.id) {
      this.routeRequest = null;
      if (message.type !== 'response') return;
      for (const route of (message.result as RouteResponse).routes) {
        this.routesById.set(route.id, route);
      }
    }
  }
}
