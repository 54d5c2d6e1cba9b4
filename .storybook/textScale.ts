import { Dimensions } from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];
const MAX_INLINE_SIZE_PX = 100;

const overrideSheet = new CSSStyleSheet();
document.adoptedStyleSheets = [overrideSheet];

/** Imitates a phone's text-size setting, which react-native-web lacks. `maxFontSizeMultiplier` is ignored. */
export function applyTextScale(scale: number): void {
  Dimensions.get('window').fontScale = scale;

  const overrideRules = SCALED_PROPERTIES.flatMap(property =>
    [...listClassSizes(property), ...listInlineSizes(property)].map(
      ({ selector, size }) =>
        `${selector} { ${property}: calc(${size} * ${scale}) !important }`,
    ),
  );
  overrideSheet.replaceSync(scale === 1 ? '' : overrideRules.join('\n'));
}

interface SizeRule {
  selector: string;
  size: string;
}

function listClassSizes(property: string): SizeRule[] {
  const styleElement = document.querySelector<HTMLStyleElement>(
    '#react-native-stylesheet',
  );

  return [...(styleElement?.sheet?.cssRules ?? [])]
    .filter(rule => rule instanceof CSSStyleRule)
    .map(rule => ({
      selector: rule.selectorText,
      size: rule.style.getPropertyValue(property),
    }))
    .filter(({ size }) => size.endsWith('px'));
}

function listInlineSizes(property: string): SizeRule[] {
  return Array.from({ length: MAX_INLINE_SIZE_PX }, (_, sizePx) => ({
    selector: `[style*="${property}: ${sizePx}px"]`,
    size: `${sizePx}px`,
  }));
}
