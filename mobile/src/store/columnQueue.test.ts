import {
  clearColumnQueue,
  enqueueColumn,
  type QueuedColumn,
  refuseColumn,
  useColumnQueueStore,
} from './columnQueue';

const column: QueuedColumn = {
  userId: 'user',
  couponId: 'coupon',
  leagueId: 'league',
  playerId: 'player',
  matchday: 1,
  signs: { match: '1' },
  editedAt: '2027-01-09T12:00:00Z',
};

describe('a refusal for a missed deadline', () => {
  beforeEach(() => {
    clearColumnQueue(column.userId);
    refuseColumn(column, 'deadline_passed');
  });

  it('is removed by the next submission in its league', () => {
    enqueueColumn({ ...column, couponId: 'next-coupon' });

    expect(useColumnQueueStore.getState().refused).toEqual([]);
  });

  it('stays after a submission in another league', () => {
    enqueueColumn({ ...column, couponId: 'other', leagueId: 'other', playerId: 'other' });

    expect(useColumnQueueStore.getState().refused).toHaveLength(1);
  });
});
