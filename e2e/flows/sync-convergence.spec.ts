/** The app's sync code against the real server, under random edits and faults. */
import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import type { SyncRequest } from '@/api/generated';

import {
  connectAccount,
  SimulatedDevice,
  SimulatedFault,
  type SendRequest,
} from '../support/SimulatedDevice';

const OPTIONS = { seed: 1448, numRuns: Number(process.env.SYNC_RUN_COUNT ?? 40) };
const YEAR_MS = 365 * 24 * 3_600_000;
const FAULTS = [
  'none',
  'dropRequest',
  'dropResponse',
  'duplicate',
  'deliverLate',
  'editInFlight',
  'crash',
] as const;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom('edit', 'edit', 'delete', 'sync', 'sync', 'sync', 'replay'),
  entryIndex: fc.nat(3),
  fault: fc.constantFrom(...FAULTS),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60 });
const skewArbitrary = fc.integer({ min: -YEAR_MS, max: YEAR_MS });

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Every edit appends a unique word, so a word that nobody deleted must survive. */
class Simulation {
  readonly expectedWords = new Set<string>();
  private readonly lateRequests: SyncRequest[] = [];
  private wordCount = 0;

  constructor(
    readonly devices: SimulatedDevice[],
    private readonly send: SendRequest,
  ) {}

  async runSteps(steps: Step[]) {
    for (const step of steps) await this.runStep(step);
    // Each round can create conflict copies, which the next one spreads.
    for (let round = 0; round < 2; round++) {
      for (const device of this.devices) await device.sync(this.send);
    }
    return Promise.all(this.devices.map((device) => device.listEntries()));
  }

  private async runStep(step: Step) {
    const device = this.devices[step.deviceIndex % this.devices.length]!;
    const entry = (await device.listEntries())[step.entryIndex];
    const editEntry = () => this.appendWord(device, entry?.id ?? `entry${step.entryIndex}`);
    if (step.action === 'edit') await editEntry();
    if (step.action === 'delete' && entry) {
      for (const word of entry.body.split(' ')) this.expectedWords.delete(word);
      await device.deleteEntry(entry.id);
    }
    if (step.action === 'replay') await Promise.all(this.lateRequests.splice(0).map(this.send));
    if (step.action === 'sync') {
      const writesUntilCrash = step.fault === 'crash' ? step.entryIndex : Infinity;
      await device.sync(this.injectFault(step.fault, editEntry), writesUntilCrash);
    }
  }

  private async appendWord(device: SimulatedDevice, id: string) {
    const word = `word${this.wordCount++}`;
    this.expectedWords.add(word);
    await device.appendText(id, word);
  }

  private injectFault(fault: Step['fault'], editEntry: () => Promise<void>): SendRequest {
    let requestCount = 0;
    return async (request) => {
      if (requestCount++ > 0) return this.send(request);
      if (fault === 'deliverLate' || fault === 'duplicate') this.lateRequests.push(request);
      if (fault === 'dropRequest' || fault === 'deliverLate') throw new SimulatedFault();
      if (fault === 'duplicate') await this.send(request);
      const response = await this.send(request);
      if (fault === 'dropResponse') throw new SimulatedFault();
      if (fault === 'editInFlight') await editEntry();
      return response;
    };
  }
}

test('three devices converge and lose no journal text', async () => {
  const skewsArbitrary = fc.array(skewArbitrary, { minLength: 3, maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, skewsArbitrary, async (steps, skews) => {
      const devices = skews.map((skewMs) => new SimulatedDevice(skewMs));
      const simulation = new Simulation(devices, await connectAccount());

      const [first = [], second, third] = await simulation.runSteps(steps);

      expect([second, third]).toEqual([first, first]);
      const words = first.flatMap(({ body }) => body.split(' '));
      expect([...simulation.expectedWords].filter((word) => !words.includes(word))).toEqual([]);
    }),
    OPTIONS,
  );
});

test('faults alone neither copy an entry nor restore a deleted one', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = new Simulation([new SimulatedDevice()], await connectAccount());

      const [entries = []] = await simulation.runSteps(steps);

      const words = entries.flatMap(({ body }) => body.trim().split(' '));
      expect(words.sort()).toEqual([...simulation.expectedWords].sort());
    }),
    OPTIONS,
  );
});
