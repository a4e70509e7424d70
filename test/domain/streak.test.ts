import { calculateStreak, updateStreak } from '../../src/domain/streak';
import { createDayRecord } from '../support/domainData';

function createRecords(...outcomes) {
  return outcomes.map((outcome, index) =>
    createDayRecord(`2027-01-0${index + 1}`, { outcome }),
  );
}

describe('calculateStreak', () => {
  it('adds 1 for each kept day', () => {
    expect(
      calculateStreak(createRecords('kept', 'kept', 'kept'), '2027-01-04')
        .current,
    ).toBe(3);
  });

  it('restarts after an over day', () => {
    expect(
      calculateStreak(
        createRecords('kept', 'kept', 'over', 'kept'),
        '2027-01-05',
      ).current,
    ).toBe(1);
  });

  it('continues across a day without data', () => {
    expect(
      calculateStreak(createRecords('kept', 'noData', 'kept'), '2027-01-09')
        .current,
    ).toBe(2);
  });

  it('finds a longest run that has already ended', () => {
    expect(
      calculateStreak(createRecords('kept', 'kept', 'over'), '2027-01-04')
        .longest,
    ).toBe(2);
  });

  it('ignores today and later dates', () => {
    expect(
      calculateStreak(createRecords('kept', 'kept', 'over'), '2027-01-02')
        .current,
    ).toBe(1);
  });
});

describe('updateStreak', () => {
  it('keeps a best that the records no longer show', () => {
    const streak = { current: 0, best: 9, lastEvaluatedDate: '2027-01-01' };

    expect(updateStreak(streak, createRecords('kept'), '2027-01-02').best).toBe(
      9,
    );
  });
});
