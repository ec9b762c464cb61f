/** Runs in the page, so it refers to nothing outside itself. Returns one line for each defect. */
export function findLayoutDefects(namespaces: string[]): string[] {
  const TOLERANCE = 2;
  const rawKeyPattern = new RegExp(
    `\\b(${namespaces.join('|')})\\.[a-z]\\w*|\\{\\{|\\bundefined\\b|\\bNaN\\b`,
  );
  const defects: string[] = [];

  function findBrokenWord(node: Text): string | undefined {
    const range = document.createRange();
    return [...node.data.matchAll(/\p{L}[\p{L}\p{M}]{3,}/gu)].find((match) => {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return new Set([...range.getClientRects()].map((rect) => Math.round(rect.top / 8))).size > 1;
    })?.[0];
  }

  function isClipped(element: HTMLElement, textBox: DOMRect): boolean {
    for (let ancestor: HTMLElement | null = element; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      // An excerpt that ends in an ellipsis is deliberate, and scrolled content is reachable.
      if (style.webkitLineClamp !== 'none' || style.textOverflow === 'ellipsis') return false;
      const box = ancestor.getBoundingClientRect();
      const exceedsWidth =
        textBox.left < box.left - TOLERANCE || textBox.right > box.right + TOLERANCE;
      if (
        exceedsWidth &&
        style.display !== 'inline' &&
        style.display !== 'contents' &&
        box.width > 0
      )
        return true;
      if (style.overflowY === 'auto') return false;
      if (
        style.overflowY === 'hidden' &&
        element.getBoundingClientRect().bottom > box.bottom + TOLERANCE
      )
        return true;
    }
    return false;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    if (!element?.checkVisibility() || !node.data.trim() || element.closest('[aria-hidden="true"]'))
      continue;
    const excerpt = node.data.slice(0, 50);
    const brokenWord = node.data.length < 60 && findBrokenWord(node);
    if (rawKeyPattern.test(node.data)) defects.push(`raw key or value: ${excerpt}`);
    if (brokenWord) defects.push(`word broken across lines: ${brokenWord}`);
    if (isClipped(element, element.getBoundingClientRect()))
      defects.push(`overflowing or clipped: ${excerpt}`);
  }
  return defects;
}
