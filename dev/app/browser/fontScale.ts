import { Dimensions } from 'react-native';

/** Matches the Tailwind rules that size text, such as `.text-\[15px\]`. */
const TEXT_SIZE_SELECTOR = /^\.(text|leading)-\\\[\d+px/;

function scaleTextSizeRules(ratio: number): void {
  for (const rule of Array.from(document.styleSheets).flatMap((sheet) =>
    Array.from(sheet.cssRules),
  )) {
    if (rule instanceof CSSStyleRule && TEXT_SIZE_SELECTOR.test(rule.selectorText)) {
      rule.style.cssText = rule.style.cssText.replace(/[\d.]+(?=px)/, (size) =>
        String(Number(size) * ratio),
      );
    }
  }
}

/** Returns a stand-in for the phone's text size setting, which React Native Web fixes at 1. */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentFontScale = 1;

  // This listener is the first, so the app's listeners receive the changed value.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });

  return (fontScale) => {
    scaleTextSizeRules(fontScale / currentFontScale);
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
