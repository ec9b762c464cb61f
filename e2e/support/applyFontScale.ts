/**
 * Runs in the page. Enlarges the rendered text as a phone's font setting does, which
 * react-native-web does not implement. The limits are read from each text's React props.
 * Returns a function that restores the sizes, which React does not reset on a later render.
 */
export function applyFontScale(fontScale: number): () => void {
  interface Fiber {
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  }

  function findMultiplier(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const originalSizes = [...document.querySelectorAll<HTMLElement>('[style*="font-size"]')].flatMap(
    (element) =>
      (['fontSize', 'lineHeight'] as const)
        .filter((property) => element.style[property])
        .map((property) => ({ element, property, value: element.style[property] })),
  );
  for (const { element, property, value } of originalSizes)
    element.style[property] = `${parseFloat(value) * findMultiplier(element)}px`;

  return () => {
    for (const { element, property, value } of originalSizes) element.style[property] = value;
  };
}
