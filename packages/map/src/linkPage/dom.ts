// Builds DOM elements. A string child becomes a text node, never markup.
import { createElement, type IconNode } from 'lucide';

export function buildElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.className = className;
  element.append(...children);
  return element;
}

export function buildIcon(icon: IconNode): SVGElement {
  return createElement(icon, { 'aria-hidden': 'true' });
}
