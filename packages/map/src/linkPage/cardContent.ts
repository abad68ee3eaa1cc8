// The content of the link page's card in each state.
import {
  buildAppLink,
  formatCoordinates,
  formatDistance,
  formatDuration,
  type Endpoint,
  type LabeledCoordinates,
  type Route,
  type SharedLink,
} from '@throughline/shared';
import {
  CircleDot,
  Clock,
  Link2Off,
  MapPin,
  Navigation,
  WifiOff,
  type IconNode,
} from 'lucide';
import { buildElement, buildIcon } from './dom';
import type { LinkState } from './linkState';

function buildOpenButton(link: SharedLink): HTMLElement {
  const anchor = buildElement(
    'a',
    'button primary',
    buildIcon(Navigation),
    'Open in Throughline'
  );
  anchor.href = buildAppLink(link);
  return anchor;
}

function buildRetryButton(variant: string, onRetry: () => void): HTMLElement {
  const button = buildElement('button', `button ${variant}`, 'Retry');
  button.addEventListener('click', onRetry);
  return button;
}

function buildNotice(
  icon: IconNode,
  title: string,
  detail: string
): HTMLElement {
  return buildElement(
    'div',
    'notice',
    buildElement('div', 'notice-icon', buildIcon(icon)),
    buildElement('h1', 'title', title),
    buildElement('p', 'detail', detail)
  );
}

function buildEndpointRow(
  role: 'From' | 'To',
  endpoint: Endpoint
): HTMLElement {
  return buildElement(
    'li',
    role === 'From' ? 'start' : 'end',
    buildIcon(role === 'From' ? CircleDot : MapPin),
    buildElement('span', 'visually-hidden', `${role} `),
    buildElement('span', 'label', endpoint.label || formatCoordinates(endpoint))
  );
}

function buildRouteSummary(route: Route): HTMLElement[] {
  const details = [
    route.viaRoads.length > 0 && `via ${route.viaRoads.join(' and ')}`,
    route.hasToll && 'Tolls',
    route.hasFerry && 'Ferry',
  ];
  return [
    buildElement(
      'h1',
      'duration',
      `${formatDuration(route.durationS)} `,
      buildElement('span', 'distance', formatDistance(route.distanceM))
    ),
    buildElement('p', 'detail', details.filter(Boolean).join(' · ')),
  ];
}

function buildRouteContent(
  { id, endpoints, route }: Extract<LinkState, { type: 'route' }>,
  onRetry: () => void
): HTMLElement[] {
  return [
    ...(route
      ? buildRouteSummary(route)
      : [buildElement('h1', 'title', "Couldn't find a drivable route")]),
    buildElement(
      'ol',
      'endpoints',
      buildEndpointRow('From', endpoints.start),
      buildEndpointRow('To', endpoints.end)
    ),
    buildOpenButton({ type: 'route', id }),
    ...(route ? [] : [buildRetryButton('secondary', onRetry)]),
  ];
}

function buildPinContent(pin: LabeledCoordinates): HTMLElement[] {
  return [
    buildElement('h1', 'title', pin.label ?? 'Shared location'),
    buildElement('p', 'detail', formatCoordinates(pin)),
    buildOpenButton({ ...pin, type: 'pin' }),
  ];
}

export function buildCardContent(
  state: LinkState,
  onRetry: () => void
): HTMLElement[] {
  switch (state.type) {
    case 'route':
      return buildRouteContent(state, onRetry);
    case 'pin':
      return buildPinContent(state.pin);
    case 'loading':
      return [
        buildElement(
          'div',
          'notice',
          buildElement('div', 'spinner'),
          buildElement('p', 'detail', 'Loading route…')
        ),
      ];
    case 'expired':
      return [
        buildNotice(
          Clock,
          'This link has expired',
          'Route links last 30 days. Ask the sender for a new one.'
        ),
      ];
    case 'invalid':
      return [
        buildNotice(
          Link2Off,
          "This link isn't complete",
          'Check that you copied all of it, or ask the sender to share it again.'
        ),
      ];
    case 'failed':
      return [
        buildNotice(
          WifiOff,
          "Couldn't load this route",
          'Check your Wi-Fi or mobile data, then try again.'
        ),
        buildRetryButton('primary', onRetry),
      ];
  }
}
