/**
 * Runs in the page. react-native-web ignores the system text size, so this scales each text as a
 * phone does, up to the `maxFontSizeMultiplier` of its React element.
 */
export function scaleText(fontScale) {
  function findMaxMultiplier(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? 1;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir="auto"], input')) {
      element.style.zoom = Math.min(fontScale, findMaxMultiplier(element));
    }
  }).observe(document, { childList: true, subtree: true });
}
