import type { ReactElement } from 'react';
import { NEXT_STEP_NAMES, type NextStep } from '@emw/core/records/work';
import { optionsOf } from '@/components/kit/form/options';
import { FieldMarks } from '@/components/kit/visit/FieldMarks';
import { TypedInput } from '@/components/kit/visit/TypedInput';
import { PLAIN_TEXT, useTypedField } from '@/components/kit/visit/useTypedField';
import { useVisitForm } from '@/components/kit/visit/visitForm';
import { ChipChoice } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Section';

const STEPS = optionsOf(NEXT_STEP_NAMES);

const PROMPTS: Record<NextStep, string> = {
  nothing: 'Note',
  return: 'What is left to do?',
  quote: 'What should be quoted?',
};

/** Saved as it is chosen and typed, so that going back to the form loses nothing. */
export function WhatComesNext(): ReactElement {
  const visit = { recordType: 'visit', recordId: useVisitForm().downloaded.id } as const;
  const step = useTypedField({ ...visit, field: 'nextStep' }, PLAIN_TEXT);
  const note = useTypedField({ ...visit, field: 'nextNote' }, PLAIN_TEXT);
  const chosen = (step.value ?? 'nothing') as NextStep;
  const title = 'What comes next?';
  return (
    <Section title={title}>
      <ChipChoice label={title} options={STEPS} value={chosen} onChange={step.choose} />
      <FieldMarks {...visit} field="nextStep" />
      {(chosen !== 'nothing' || note.focused || note.text !== '') && (
        <TypedInput
          typed={note}
          label={PROMPTS[chosen]}
          hint="The office acts on it, and it is printed on the report."
          multiline
        />
      )}
      <FieldMarks {...visit} field="nextNote" />
    </Section>
  );
}
