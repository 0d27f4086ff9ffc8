import * as z from 'zod';
import type { FieldErrors } from './fields';

export const ROLES = ['owner', 'office', 'technician'] as const;
export type Role = (typeof ROLES)[number];
export const OFFICE_ROLES: readonly Role[] = ['owner', 'office'];

type Shape = Record<string, z.ZodType>;
type FieldOf<S extends Shape> = keyof S & string;

/** What a technician may write. The office and the owner may write every field. */
export interface TechnicianRights<Field extends string> {
  create?: true;
  edit?: 'all' | readonly Field[];
  /** Further fields, on records that this technician created. */
  editOwn?: readonly Field[];
}

/** A visit's records travel in its copy, and its status and "Save a copy" follow them. */
interface Belonging<Field extends string> {
  type: 'visit';
  by: 'visitId' | 'ownerId';
  /** Makes it recorded work, for as long as any of these fields holds a value. */
  work?: readonly Field[];
}

interface Declaration<S extends Shape> {
  /** The path segment of its routes. */
  collection: string;
  label: string;
  fields: S;
  belongsTo?: Belonging<FieldOf<S>>;
  /** Fields that hold another record's id (or a list of ids), with that record's type. */
  references?: Partial<Record<FieldOf<S>, string>>;
  /** The field whose `null` removes the record, where its other fields are edited too. */
  removedBy?: FieldOf<S>;
  /** Fields that cannot change once the record exists. */
  fixed?: 'all' | readonly FieldOf<S>[];
  /** Rules across fields, for a record whose fields are each valid. */
  check?(values: z.output<z.ZodObject<S>>): FieldErrors | false;
  technician?: TechnicianRights<FieldOf<S>>;
  readers?: readonly Role[];
  writers?: readonly Role[];
}

export interface RecordDefinition<S extends Shape = Shape> extends Declaration<S> {
  schema: z.ZodObject<S>;
}

/** Reports what a record's `check` found, each at its field. */
export function addProblems(context: z.RefinementCtx, problems?: FieldErrors | false): void {
  for (const [field, message] of Object.entries(problems || {})) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
}

export function defineRecord<S extends Shape, const B = unknown>(
  declaration: Declaration<S> & { belongsTo?: B },
): RecordDefinition<S> & { belongsTo: B } {
  const schema = z.object(declaration.fields).superRefine((values, context) => {
    if (context.issues.length === 0) addProblems(context, declaration.check?.(values));
  });
  return { ...declaration, schema } as RecordDefinition<S> & { belongsTo: B };
}
