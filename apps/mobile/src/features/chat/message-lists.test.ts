import { insertMessage, prependHistory } from './message-lists';

function buildMessages(sequenceNumbers: number[]) {
  return sequenceNumbers.map((sequenceNumber) => ({ sequenceNumber, isRemoved: false }));
}

describe('insertMessage', () => {
  it.each([
    ['appends the next message', [3, 4], 5, [3, 4, 5]],
    ['sorts a message that was overtaken', [3, 5], 4, [3, 4, 5]],
    ['keeps one copy of a repeated message', [3, 4], 4, [3, 4]],
    ['ignores a message before the list', [3, 4], 1, [3, 4]],
  ])('%s', (_, sequenceNumbers, insertedNumber, expectedNumbers) => {
    const [message] = buildMessages([insertedNumber]);

    expect(insertMessage(buildMessages(sequenceNumbers), message)).toEqual(buildMessages(expectedNumbers));
  });

  it('does not restore a removed message', () => {
    const messages = [{ sequenceNumber: 1, isRemoved: true }];

    expect(insertMessage(messages, { sequenceNumber: 1, isRemoved: false })).toEqual(messages);
  });
});

describe('prependHistory', () => {
  it.each([
    ['joins adjacent history', [1, 2], [1, 2, 3, 4]],
    ['joins overlapping history once', [2, 3], [2, 3, 4]],
    ['drops history that does not reach the list', [1], [3, 4]],
    ['drops history before a gap', [0, 2], [2, 3, 4]],
  ])('%s', (_, historyNumbers, expectedNumbers) => {
    expect(prependHistory(buildMessages(historyNumbers), buildMessages([3, 4]))).toEqual(
      buildMessages(expectedNumbers),
    );
  });
});
