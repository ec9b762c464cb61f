import fc from 'fast-check';

import { CHALLENGE_LENGTHS, type Challenge } from './challenge';
import { createChallenge, getFinalDate, isGraceDay, settleChallenges } from './rules';
import {
  BOUNDARY_DATES,
  runInTimeZone,
  shiftUtcDate,
  TIME_ZONES,
} from '../../../../dev/testing/timeZones';

fc.configureGlobal({ seed: 20270115, numRuns: 200 });

/** `activity` has one value for each day from the start date to today. */
const scenarios = fc
  .record({
    timeZone: fc.constantFrom(...TIME_ZONES),
    startDate: fc.constantFrom(...BOUNDARY_DATES),
    lengthDays: fc.constantFrom(...CHALLENGE_LENGTHS),
    missPercent: fc.constantFrom(0, 10, 40),
    draws: fc.array(fc.noBias(fc.nat(99)), { minLength: 1, maxLength: 110, size: 'max' }),
  })
  .map(({ timeZone, startDate, lengthDays, missPercent, draws }) => {
    const activity = draws.map((draw) => draw >= missPercent);
    const dates = activity.map((_, index) => shiftUtcDate(startDate, index));
    return {
      timeZone,
      activity,
      dates,
      activeDates: dates.filter((_, index) => activity[index]),
      today: dates.at(-1) ?? startDate,
      challenge: createChallenge('1', lengthDays, startDate),
    };
  });

type Scenario = typeof scenarios extends fc.Arbitrary<infer Value> ? Value : never;

function settleChallenge({ challenge, activeDates, today }: Scenario): Challenge {
  return settleChallenges([challenge], activeDates, today)[0]!;
}

function checkProperty(assertScenario: (scenario: Scenario) => void): void {
  fc.assert(
    fc.property(scenarios, (scenario) =>
      runInTimeZone(scenario.timeZone, () => assertScenario(scenario)),
    ),
  );
}

/** The rule applied one day at a time, without dates. Today has not ended, so it is no miss. */
function simulateChallenge({ activity, challenge }: Scenario) {
  let dayCount = 0;
  let missCount = 0;
  for (const [index, isActive] of activity.entries()) {
    if (isActive) [dayCount, missCount] = [dayCount + 1, 0];
    else if (index < activity.length - 1) missCount += 1;
    if (dayCount === challenge.lengthDays) return { status: 'completed', dayCount, isGrace: false };
    if (missCount === 2) return { status: 'lapsed', dayCount, isGrace: false };
  }
  return { status: 'active', dayCount, isGrace: missCount === 1 };
}

test('status, progress and grace day equal a day-by-day simulation', () => {
  checkProperty((scenario) => {
    const settled = settleChallenge(scenario);

    expect({
      status: settled.status,
      dayCount: settled.completedDates.length,
      isGrace: isGraceDay(settled, scenario.today),
    }).toEqual(simulateChallenge(scenario));
  });
});

test('opening the app every week and opening it once give the same outcome', () => {
  checkProperty((scenario) => {
    let { challenge } = scenario;
    for (const today of scenario.dates.filter((_, index) => index % 7 === 0)) {
      const activeDates = scenario.activeDates.filter((date) => date <= today);
      challenge = settleChallenge({ ...scenario, challenge, activeDates, today });
    }

    expect(settleChallenge({ ...scenario, challenge })).toEqual(settleChallenge(scenario));
  });
});

test('a clock that moves back one day changes no outcome', () => {
  checkProperty((scenario) => {
    const challenge = settleChallenge(scenario);

    const today = shiftUtcDate(scenario.today, -1);

    expect(settleChallenge({ ...scenario, challenge, today })).toEqual(challenge);
  });
});

test('activity that syncs after a lapse gives the outcome of timely activity', () => {
  checkProperty((scenario) => {
    const challenge = settleChallenge({ ...scenario, activeDates: [] });

    expect(settleChallenge({ ...scenario, challenge })).toEqual(settleChallenge(scenario));
  });
});

test('an active challenge completes on its final date when no more days are missed', () => {
  checkProperty((scenario) => {
    const challenge = settleChallenge(scenario);
    const finalDate = getFinalDate(challenge, scenario.today);
    const comingDates = Array.from({ length: 91 }, (_, index) =>
      shiftUtcDate(scenario.today, index),
    );
    const activeDates = [...new Set([...scenario.activeDates, ...comingDates])];

    const outcome = settleChallenge({ ...scenario, challenge, activeDates });

    expect(outcome.endDate).toBe(finalDate);
  });
});
