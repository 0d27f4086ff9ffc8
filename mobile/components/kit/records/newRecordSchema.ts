import type * as z from 'zod';
import { blankValuesOf, definitionOf, type RecordType } from '@emw/core/records/registry';
import { isSameValue } from '@/components/kit/form/useDraft';

/** A unit needs no one detail, but a form without any was saved by mistake. */
export function newRecordSchemaOf(type: RecordType, schema: z.ZodObject): z.ZodObject {
  const { references = {} } = definitionOf(type);
  const details = Object.keys(schema.shape).filter((field) => !references[field]);
  return schema.refine(
    (values) => details.some((field) => !isSameValue(values[field], blankValuesOf(type)[field])),
    {
      path: details.slice(0, 1),
      error: 'Enter a name, or another detail to know it by.',
      when: ({ issues }) => issues.length === 0,
    },
  );
}
