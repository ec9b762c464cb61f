/**
 * Runs in the page. Enlarges the rendered text as a phone's font setting does, which
 * react-native-web does not implement. The limits are read from each text's React props.
 */
export function applyFontScale(fontScale: number): void {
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

  for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
    const multiplier = findMultiplier(element);
    for (const property of ['fontSize', 'lineHeight'] as const) {
      if (element.style[property])
        element.style[property] = `${parseFloat(element.style[property]) * multiplier}px`;
    }
  }
}
