import { expect, type Page } from '@playwright/test';

/** Returns the position of the preview's player, in seconds. */
export function getPlaybackTime(page: Page): Promise<number> {
  return page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime);
}

export async function waitForPlayback(page: Page): Promise<void> {
  await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(0.5);
}

/** Skips to just before the end of the file that is playing. */
export async function finishTrack(page: Page): Promise<void> {
  await waitForPlayback(page);
  await page.locator('audio').evaluate((audio: HTMLAudioElement) => {
    audio.currentTime = audio.duration - 0.1;
  });
}
