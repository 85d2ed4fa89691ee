/**
 * Runs in the page. A browser has no system font scale, so this enlarges each text as a phone
 * would, honoring the `allowFontScaling` and `maxFontSizeMultiplier` props of its component.
 */
export function scaleFonts(fontScale) {
  function findTextProps(fiber) {
    if (!fiber) return {};
    const props = fiber.memoizedProps;
    return props?.allowFontScaling === undefined ? findTextProps(fiber.return) : props;
  }

  for (const element of document.querySelectorAll('[dir=auto]')) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    const { allowFontScaling, maxFontSizeMultiplier } = findTextProps(element[fiberKey]);
    if (allowFontScaling === false) continue;

    const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
