import { describe, expect, it } from 'vitest';
import { redactError } from './error-redaction';

describe('redactError', () => {
  it.each([
    ['invalid input syntax for type uuid: "see "you" at 5"', 'invalid input syntax for type uuid: "[redacted]"'],
    ['Cannot render { text: hello }', 'Cannot render {[redacted]}'],
    ['550 <jay@example.com> is unknown', '550 <[email]> is unknown'],
    ['GET /v1/courts?query=rucker failed', 'GET /v1/courts?[query] failed'],
    ['ExponentPushToken[abc] is not registered', '[push token] is not registered'],
    [`Unknown session ${'aB_-9'.repeat(8)}abc`, 'Unknown session [token]'],
    ['Born 2009-04-17', 'Born [date]'],
    ['No court at 39.9776, -75.165', 'No court at [coordinate], [coordinate]'],
    ['Code 004217 expired', 'Code [code] expired'],
    ['Run 0b8f6f0e-3c1a-4a57-9d52-6f1d7f1f2a3b is full', 'Run 0b8f6f0e-3c1a-4a57-9d52-6f1d7f1f2a3b is full'],
  ])('turns %s into %s', (message, expectedMessage) => {
    expect(redactError(new Error(message)).message).toBe(expectedMessage);
  });

  it('redacts a quoted value that is longer than the message limit', () => {
    const error = new Error(`Invalid text "${'secret '.repeat(200)}"`);

    expect(redactError(error).message).not.toContain('secret');
  });

  it('keeps the name and the stack frames', () => {
    expect(redactError(new TypeError('failed')).stack).toMatch(/^TypeError: failed\n\s+at .*error-redaction\.test/);
  });

  it('does not mistake a line of the message for a stack frame', () => {
    expect(redactError(new Error('Invalid "meet me\n  at home"')).stack).not.toContain('at home');
  });

  it('redacts the cause', () => {
    const error = new Error('Sending failed', { cause: new Error('jay@example.com is unknown') });

    expect(redactError(error).cause).toMatchObject({ message: '[email] is unknown' });
  });

  it('drops other properties', () => {
    expect(redactError(Object.assign(new Error('failed'), { detail: 'jay' }))).not.toHaveProperty('detail');
  });

  it('reduces a thrown value that is not an Error to its type', () => {
    expect(redactError({ email: 'jay@example.com' }).message).toBe('A value of type object was thrown');
  });
});
