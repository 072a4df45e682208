import { randomUUID } from 'node:crypto';
import { buildThreadRows, createLocalDateGetter } from './thread-rows';

const getLocalDate = createLocalDateGetter('America/New_York');

function buildMessage(senderId: string, createdAt: string) {
  return { id: randomUUID(), kind: 'text', sender: { id: senderId }, createdAt };
}

describe('buildThreadRows', () => {
  it.each([
    ['the same sender after 5 minutes', 'jay', '2027-01-10T18:05:00Z', false],
    ['the same sender after 5 minutes and 1 second', 'jay', '2027-01-10T18:05:01Z', true],
    ['another sender', 'dre', '2027-01-10T18:00:01Z', true],
  ])('sets isFirstOfGroup for %s', (_, senderId, createdAt, isFirstOfGroup) => {
    const messages = [buildMessage('jay', '2027-01-10T18:00:00Z'), buildMessage(senderId, createdAt)];

    expect(buildThreadRows(messages, [], getLocalDate)[1]).toMatchObject({ isFirstOfGroup });
  });

  it('shows the time before a pause and on the last message', () => {
    const times = ['2027-01-10T18:00:00Z', '2027-01-10T18:01:00Z', '2027-01-10T18:30:00Z'];

    const rows = buildThreadRows(
      times.map((time) => buildMessage('jay', time)),
      [],
      getLocalDate,
    );

    expect(rows.map((row) => row.isTimeShown)).toEqual([false, true, true]);
  });

  it('starts a day at local midnight', () => {
    const times = ['2027-01-10T18:00:00Z', '2027-01-11T04:59:00Z', '2027-01-11T05:00:00Z'];

    const rows = buildThreadRows(
      times.map((time) => buildMessage('jay', time)),
      [],
      getLocalDate,
    );

    expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
  });

  it('shows a stored message once while its outbox entry awaits the acknowledgement', () => {
    const message = buildMessage('jay', '2027-01-10T18:00:00Z');

    const rows = buildThreadRows([message], [{ ...message, refusalCode: null }], getLocalDate);

    expect(rows.map((row) => row.kind)).toEqual(['message']);
  });
});
