import { expect, it } from 'vitest';
import { decodePayload, encodePublication, packPayloads } from './notify-payloads';

function transferPublications(publications) {
  return packPayloads(publications.flatMap(encodePublication)).flatMap(decodePayload);
}

it('keeps the separators in a message as text', () => {
  const event = { type: 'message', message: { text: 'a\tuser:2\rb\nc' } };

  const received = transferPublications([{ routingKeys: ['user:1'], event }]);

  expect(received).toEqual([
    {
      routingKeys: ['user:1'],
      eventType: 'message',
      eventJson: '{"type":"message","message":{"text":"a\\tuser:2\\rb\\nc"}}',
    },
  ]);
});

it('keeps every routing key of a publication that spans several payloads', () => {
  const routingKeys = Array.from({ length: 2000 }, (_, index) => `user:${index}`);

  const received = transferPublications([{ routingKeys, event: { type: 'sessionRevoked' } }]);

  expect(received.flatMap((publication) => publication.routingKeys)).toEqual(routingKeys);
});
