import { useEffect, useSyncExternalStore } from 'react';

let openCount = 0;
const listeners = new Set<() => void>();

function changeOpenCount(difference: number): void {
  openCount += difference;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useRegisterOverlay(isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) return;
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [isVisible]);
}

/** iOS presents one modal at a time, so an unprompted presentation waits until this is false. */
export function useIsOverlayOpen(): boolean {
  return useSyncExternalStore(subscribe, () => openCount > 0);
}
