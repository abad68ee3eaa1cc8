// The link page's controls over the map: the name, the attribution and a card.
import type { MapInsets } from '@throughline/shared';
import { buildElement } from './dom';
import './linkPage.css';
import logoUrl from './logo.svg';

export interface LinkLayout {
  /** No content hides the card. */
  setCardContent(content: HTMLElement[]): void;
  setAttribution(text: string): void;
  /** Calls `listener` at once, and whenever the controls change size. */
  watchInsets(listener: (insets: MapInsets) => void): void;
}

/** Shown until the server names the sources of its own data. */
const DEFAULT_ATTRIBUTION = '© OpenMapTiles © OpenStreetMap contributors';
const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function createLinkLayout(): LinkLayout {
  const logo = buildElement('img', '');
  logo.src = logoUrl;
  logo.alt = '';
  const header = buildElement('header', 'brand', logo, 'Throughline');
  const attribution = buildElement('a', 'attribution', DEFAULT_ATTRIBUTION);
  attribution.href = COPYRIGHT_URL;
  attribution.rel = 'noreferrer';
  const card = buildElement('main', 'card');
  card.setAttribute('aria-live', 'polite');
  const layout = buildElement('div', 'link-page', header, attribution, card);
  document.body.append(layout);

  function measureInsets(): MapInsets {
    const cardBox = card.getBoundingClientRect();
    const isCardAtSide = cardBox.width > 0 && cardBox.width < innerWidth;
    return {
      top: isCardAtSide ? 0 : header.getBoundingClientRect().bottom,
      right: 0,
      bottom: innerHeight - attribution.getBoundingClientRect().top,
      left: isCardAtSide ? cardBox.right : 0,
    };
  }

  return {
    setCardContent: content => card.replaceChildren(...content),
    setAttribution(text) {
      attribution.textContent = text;
    },
    watchInsets(listener) {
      const observer = new ResizeObserver(() => listener(measureInsets()));
      observer.observe(layout);
      observer.observe(card);
    },
  };
}
