// Emulates the system's text size, which react-native-web does not have.
import { Dimensions, type TextProps } from 'react-native';

/** The part of React's internal tree node that this file reads. */
interface Fiber {
  /** A tag name for a DOM element. */
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** The elements that react-native-web renders for Text and TextInput. */
const TEXT_SELECTOR = '[dir=auto], input, textarea';

export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;

  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  const observer = new MutationObserver(() => scaleAllText(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}

function scaleAllText(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) delete element.dataset.fontScale;

  const sizes = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.dataset.fontScale = String(scale);
    element.style.setProperty(
      '--scaled-font-size',
      scaleLength(fontSize, scale)
    );
    element.style.setProperty(
      '--scaled-line-height',
      scaleLength(lineHeight, scale)
    );
  }
}

function scaleLength(length: string, scale: number): string {
  return length === 'normal' ? length : `calc(${length} * ${scale})`;
}

/** The limit is in the component's props, which do not reach the DOM. */
function getMaxFontScale(element: HTMLElement): number {
  const hostFiber = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$')
  )?.[1] as Fiber | undefined;

  // The components that rendered the element lie between it and its parent.
  let fiber = hostFiber?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}
