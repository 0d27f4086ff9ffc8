import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packAnswer, packChanges, unpackAnswer, unpackChanges } from '../src/sync/packing';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

// Few of each, so that changes and answers often meet.
const record = {
  recordType: fc.constantFrom('entry', 'finding'),
  recordId: fc.constantFrom('a', 'a:b:c', 'c:b:a', 'A', ''),
};
const field = fc.constantFrom('value', 'note', 'step', 'sent');
const value = fc.constantFrom('4.50', '4.5', '', null, 4.5, true, ['a'], { step: 1 });
const rev = fc.constantFrom(null, '1-a', '2-b');
const editedAt = fc.oneof(
  fc
    .date({ noInvalidDate: true, min: new Date(-1e15), max: new Date(1e15) })
    .map((date) => date.toISOString()),
  fc.constantFrom(undefined, 'noon', '2027-01-10T12:00:00+01:00'),
);
const resolves = fc.constantFrom(undefined, { id: 'conflict', rev: '1-c' });
const changes = fc.array(fc.record({ ...record, field, value, baseRev: rev, editedAt, resolves }));
const records = fc.array(
  fc.record({ ...record, values: fc.dictionary(field, value), revs: fc.dictionary(field, rev) }),
);
const answer = fc.record({
  applied: fc.array(fc.record({ ...record, field, rev })),
  copies: fc.array(fc.record({ scope: fc.string(), records }), { maxLength: 3 }),
  patches: fc.array(fc.record({ sections: fc.array(fc.record({ records }), { maxLength: 3 }) })),
});

test('packed changes arrive as they were', () => {
  fc.assert(
    fc.property(changes, (sent) => {
      expect(overTheWire(unpackChanges(overTheWire(packChanges(sent as any))))).toEqual(
        overTheWire(sent),
      );
    }),
  );
});

test('a packed answer arrives as it was', () => {
  fc.assert(
    fc.property(changes, answer, (sent: any, given: any) => {
      const before = overTheWire(given);
      expect(unpackAnswer(overTheWire(packAnswer(given, sent)), sent)).toEqual(before);
      expect(overTheWire(given)).toEqual(before);
    }),
  );
});

test.each([null, '<html>Sign in to this Wi-Fi', { code: 'history_gap' }])(
  'the answer %j is left alone',
  (body) => expect(unpackAnswer(body, [])).toBe(body),
);
