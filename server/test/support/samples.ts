import { definitionOf } from '@emw/core/records/registry';

/**
 * A value for every field of a visit's record, made from its declaration, so that a new type is
 * tested without a line of its own. `known` gives what cannot be guessed.
 */
export function sampleOf(type, { visitId, ...known }) {
  const given = { visitId, ownerId: visitId, ownerType: 'visit', ...known };
  const values = {};
  for (const [field, schema] of Object.entries(definitionOf(type).fields)) {
    const guesses = [`Sample ${field}`, 7, '7.25', true, '2027-03-04T05:06:00.000Z', '2027-03-04'];
    const choices = Object.keys(schema.meta()?.choices ?? {});
    values[field] =
      given[field] ??
      [...guesses, ...choices, null].find((guess) => schema.safeParse(guess).success);
    if (values[field] === undefined) throw new Error(`There is no sample for ${type}.${field}.`);
  }
  return values;
}
