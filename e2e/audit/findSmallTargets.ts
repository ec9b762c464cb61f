/** Runs in the page. Returns the controls that are too small for a thumb. */
export function findSmallTargets(): string[] {
  const MIN_TARGET_SIZE = 44;
  const selector = ['button', 'radio', 'checkbox', 'switch', 'tab']
    .map((role) => `[role="${role}"]`)
    .join();

  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_SIZE)
    .map(
      (element) =>
        `${element.ariaLabel ?? element.innerText}: ${element.offsetWidth}x${element.offsetHeight}`,
    );
}
