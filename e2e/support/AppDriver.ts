import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Profile } from '@/features/profile';
import type { Language } from '@/i18n/languages';
import { shiftDate, toLocalDate } from '@/lib/localDate';

import { API_URL, ROOT_DIRECTORY } from './environment';
import type { Switches } from '../../dev/switches';
import { buildStorageEntries, type Seed } from '../../dev/testing/seed';

export interface LaunchOptions extends Seed {
  url?: string;
  switches?: Partial<Switches>;
}

export function loadLocale(language: Language): Record<string, unknown> {
  return JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, `mobile/src/i18n/locales/${language}.json`), 'utf8'),
  );
}

/** Returns the local date that lies `dayCount` days after today. */
export function getRelativeDate(dayCount: number): string {
  return shiftDate(toLocalDate(new Date()), dayCount);
}

/** Operates the dev entry in a browser as a user would operate a phone. */
export class AppDriver {
  /** The language of the seeded profile and of `t`. */
  language: Language = 'en';

  constructor(readonly page: Page) {}

  /** Installs the app in the state that `options` describes, and opens it. */
  async launch({ url = '/', switches, profile, ...seed }: LaunchOptions = {}): Promise<void> {
    this.language = profile?.uiLanguage ?? this.language;
    const entries = buildStorageEntries({
      ...seed,
      profile: profile === null ? null : { uiLanguage: this.language, ...profile },
    });
    entries.push([
      'dev/switches',
      JSON.stringify({ apiUrl: API_URL, isMenuHidden: true, ...switches }),
    ]);
    await this.page.goto('/metadata.json');
    await this.page.evaluate((items) => {
      localStorage.clear();
      for (const [key, value] of items) localStorage.setItem(key, value);
    }, entries);
    await this.relaunch(url);
  }

  /** Force-quits the app and opens it again. */
  async relaunch(url = '/'): Promise<void> {
    await this.page.goto(url);
    await this.page.waitForFunction(() => 'testControls' in globalThis);
  }

  /** Finds by testID among what is on screen: covered screens and other tabs stay mounted. */
  find(testId: string): Locator {
    return this.page
      .getByTestId(testId)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  async tap(testId: string): Promise<void> {
    await this.find(testId).first().click();
  }

  async waitFor(testId: string): Promise<void> {
    await expect(this.find(testId).first()).toBeVisible();
  }

  /** Translates without digit or isolate formatting: use it for texts without values. */
  get t(): TFunction {
    const instance = createInstance();
    const resources = { [this.language]: { translation: loadLocale(this.language) } };
    void instance.init({
      lng: this.language,
      resources,
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    return instance.t;
  }

  async navigate(url: string): Promise<void> {
    await this.page.evaluate((target) => globalThis.testControls.navigate(target), url);
  }

  async setSwitches(changes: Partial<Switches>): Promise<void> {
    await this.page.evaluate((values) => globalThis.testControls.setSwitches(values), changes);
  }

  async updateProfile(changes: Partial<Profile>): Promise<void> {
    this.language = changes.uiLanguage ?? this.language;
    await this.page.evaluate((values) => globalThis.testControls.updateProfile(values), changes);
  }
}
