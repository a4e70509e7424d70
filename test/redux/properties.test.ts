import fc from 'fast-check';
import { toDateKey } from '../../src/domain/calendar';
import { getUsedMin } from '../../src/domain/usage';
import { syncState } from '../../src/redux/thunks/syncState';
import {
  faultySequence,
  reliableSequence,
  runSteps,
} from '../support/randomSteps';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 40);

jest.setTimeout(Math.max(120, SEQUENCE_COUNT) * 1000);

function assertForAll(sequence, assertProperty) {
  return fc.assert(fc.asyncProperty(sequence, assertProperty), {
    seed: 20270109,
    numRuns: SEQUENCE_COUNT,
  });
}

function assertAfterEachSync(assertInvariant) {
  return assertForAll(faultySequence, async steps => {
    await runSteps(steps, { afterOpen: assertInvariant });
  });
}

describe('with lost callbacks, revocation, clock changes and travel', () => {
  it('the shield and Home agree after a sync', () =>
    assertAfterEachSync(({ phone, store }) => {
      expect(phone.state.isShielded).toBe(store.getBlockState() === 'paused');
    }));

  it('nobody is shielded under the limit', () =>
    assertAfterEachSync(({ phone, store }) => {
      const { isShielded, trueUsageMin, nowMs } = phone.state;
      const isUnderLimit =
        (trueUsageMin[toDateKey(nowMs)] ?? 0) <
        store.getData().settings.dailyLimitMin;

      expect(isShielded && isUnderLimit).toBe(false);
    }));

  it('no date counts twice', () =>
    assertAfterEachSync(({ store }) => {
      const dates = store.getData().dayRecords.map(({ date }) => date);

      expect(dates).toEqual([...new Set(dates)].sort());
    }));

  it('a second sync changes nothing', () =>
    assertAfterEachSync(async ({ phone, store }) => {
      const previousState = phone.state;

      await store.dispatch(syncState());

      expect(phone.state).toEqual(previousState);
    }));

  it('best never falls', () =>
    assertForAll(faultySequence, async steps => {
      const bestValues = [];

      await runSteps(steps, {
        afterStep: ({ store }) => bestValues.push(store.getData().streak.best),
      });

      expect(bestValues).toEqual([...bestValues].sort((a, b) => a - b));
    }));
});

describe('with no lost callback', () => {
  it('at most one window is active', () =>
    assertForAll(reliableSequence, async steps => {
      const { store } = await runSteps(steps);
      const windowEdges = store
        .getData()
        .unlockWindows.flatMap(({ startedAt, endsAt }) => [startedAt, endsAt]);

      expect(windowEdges).toEqual([...windowEdges].sort());
    }));

  it('a day is over exactly when usage reached its lowest limit, so a raise never saves it', () =>
    assertForAll(reliableSequence, async steps => {
      const limitChanges = [{ date: '', limitMin: 30 }];
      const { phone, store } = await runSteps(steps, {
        afterStep: (system, { name, argument }) => {
          if (name === 'changeLimit') {
            limitChanges.push({
              date: toDateKey(system.phone.state.nowMs),
              limitMin: argument,
            });
          }
        },
      });

      for (const { date, outcome } of store.getData().dayRecords.slice(0, -1)) {
        const changesInForce = [
          limitChanges.findLast(change => change.date < date),
          ...limitChanges.filter(change => change.date === date),
        ];
        const lowestLimitMin = Math.min(
          ...changesInForce.map(({ limitMin }) => limitMin),
        );
        expect(outcome).toBe(
          getUsedMin(phone.state.usageFiles[date]) >= lowestLimitMin
            ? 'over'
            : 'kept',
        );
      }
    }));

  it('opening the app rarely gives the same records and streaks as opening it often', () =>
    assertForAll(reliableSequence, async steps => {
      const getResult = async opensApp => {
        const { store } = await runSteps(
          steps.map(step => ({ ...step, opensApp })),
        );
        const { dayRecords, streak } = store.getData();
        return { dayRecords, streak };
      };

      expect(await getResult(false)).toEqual(await getResult(true));
    }));

  it('opening the app rarely gives the same log as opening it often', () =>
    assertForAll(reliableSequence, async steps => {
      const getLog = async opensApp => {
        const { store } = await runSteps(
          steps.map(step => ({ ...step, opensApp })),
        );
        return store.getData().eventLog.map(({ at, type }) => `${at} ${type}`);
      };

      expect(await getLog(false)).toEqual(await getLog(true));
    }));
});
