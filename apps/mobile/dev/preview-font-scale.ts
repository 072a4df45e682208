import { Dimensions, type TextProps } from 'react-native';
import { getPreviewSettings, subscribeToPreviewSettings } from './preview-settings';

// react-native-web has no text size setting: it reports a fontScale of 1 and drops the props that limit scaling.

const SCALED_TEXT_STYLES = `
  [style*="--scaled-font-size"] { font-size: var(--scaled-font-size) !important }
  [style*="--scaled-line-height"] { line-height: var(--scaled-line-height) !important }
`;

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** The part of React's internal node that leads from an element to the props of its components. */
interface Fiber {
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

/** Returns the prop of the nearest component that sets it, since nested text inherits both props. */
function findScalingProp<Name extends keyof ScalingProps>(element: Element, name: Name): ScalingProps[Name] {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    const value = fiber.memoizedProps?.[name];
    if (value !== undefined) return value;
  }
  return undefined;
}

function calculateMultiplier(element: Element, fontScale: number): number {
  if (fontScale === 1 || findScalingProp(element, 'allowFontScaling') === false) return 1;
  return Math.min(fontScale, findScalingProp(element, 'maxFontSizeMultiplier') || fontScale);
}

function setScaledLength(style: CSSStyleDeclaration, property: string, multiplier: number): void {
  const length = style.getPropertyValue(property);
  const isScaled = length !== '' && multiplier !== 1;
  style.setProperty(`--scaled-${property}`, isScaled ? `calc(${length} * ${multiplier})` : null);
}

function scaleTextElements(): void {
  const { fontScale } = getPreviewSettings();
  for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
    const multiplier = calculateMultiplier(element, fontScale);
    setScaledLength(element.style, 'font-size', multiplier);
    setScaledLength(element.style, 'line-height', multiplier);
  }
}

function overrideWindowFontScale(): void {
  Dimensions.get('window').fontScale = getPreviewSettings().fontScale;
}

/** Applies the `fontScale` setting to text and to `useWindowDimensions`, as a phone does. Call it before rendering. */
export function simulateFontScale(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: SCALED_TEXT_STYLES }));
  overrideWindowFontScale();
  // This listener is the first, so every component receives the overridden value.
  Dimensions.addEventListener('change', overrideWindowFontScale);

  new MutationObserver(() => {
    if (getPreviewSettings().fontScale !== 1) scaleTextElements();
  }).observe(document.body, { childList: true, subtree: true });

  subscribeToPreviewSettings(() => {
    if (getPreviewSettings().fontScale === Dimensions.get('window').fontScale) return;
    scaleTextElements();
    // Dimensions notifies its listeners only on a resize.
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
