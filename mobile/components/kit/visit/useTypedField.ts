import { useRef, useState } from 'react';
import type { RecordType, Values } from '@emw/core/records/registry';
import { InvalidEdit } from '@emw/core/sync/device/changes';
import { refusedTextForm, type RefusedText } from '@emw/core/sync/device/refusedText';
import type { Edit, Shown } from '@emw/core/sync/device/types';
import type { Rev } from '@emw/core/sync/wire';
import { device, putKeystrokeFirst, useDevice } from '@/stores/device';
import { useStableCallback } from './useStableCallback';
import { useVisitForm } from './visitForm';

export interface FieldAddress {
  recordType: RecordType;
  recordId: string;
  field: string;
}

export interface TypingRules {
  textOf(value: string | null): string;
  parse(text: string): { value: string | null } | { message: string };
  /** Refused text takes back what its own earlier keystrokes saved: 123 on the way to 123,.,1. */
  allOrNothing?: boolean;
  /** The record's other values, for when the first keystroke creates it. */
  createWith?: Values;
}

export interface TypedField {
  value: string | null;
  text: string;
  /** Why the text is not the field's value. */
  refusal: string | null;
  focused: boolean;
  onFocus(): void;
  onBlur(): void;
  onChangeText(text: string): void;
  /** Saves a value that was picked rather than typed. */
  choose(value: string | null): void;
}

/** From the first keystroke to leaving the field. Its text is the person's, whatever a sync brings. */
interface Typing {
  base: Rev;
  /** The value that the next keystroke replaces: the one first shown, then each one saved. */
  over: string | null;
  hasSaved: boolean;
  hasDraft: boolean;
  /** The latest keystroke's write; true if what is shown can be had again from the device. */
  kept: Promise<boolean>;
}

const NOT_KEPT = 'This device could not store the text.';

/** A field that saves on every keystroke. Text that cannot be its value is kept as a draft. */
export function useTypedField(address: FieldAddress, rules: TypingRules): TypedField {
  const { recordType, recordId, field } = address;
  const { scope, locked } = useVisitForm();
  const form = refusedTextForm(recordType, field);
  const { value, base, draft } = useDevice((engine) => {
    const record: Shown | undefined = engine.view.get(recordType, recordId);
    return {
      value: (record?.values[field] ?? null) as string | null,
      base: record?.bases[field] ?? null,
      draft: engine.draft(form, recordId)?.payload as RefusedText | undefined,
    };
  });
  const stored = (!locked && draft) || { text: rules.textOf(value), message: null };
  const [typed, setTyped] = useState<{ text: string; message: string | null } | null>(null);
  const [focused, setFocused] = useState(false);
  const typing = useRef<Typing | null>(null);
  const hasFocus = useRef(false);

  const begin = (): Typing =>
    (typing.current ??= {
      base: draft ? draft.base : base,
      over: draft ? (draft.over ?? null) : value,
      hasSaved: false,
      hasDraft: Boolean(draft),
      kept: Promise.resolve(true),
    });

  async function endWhenKept(): Promise<void> {
    const kept = typing.current?.kept;
    if (!(await kept) || hasFocus.current || typing.current?.kept !== kept) return;
    typing.current = null;
    setTyped(null);
  }

  async function write(now: Typing, next: string | null): Promise<void> {
    const isNew = !device().view.get(recordType, recordId);
    const values = { ...(isNew && rules.createWith), [field]: next };
    const { over } = now;
    const shown = { values: { [field]: over }, bases: { [field]: now.base } };
    now.over = next;
    try {
      await device().edit({ scope, recordType, recordId, values, shown } as Edit);
    } catch (error) {
      if (error instanceof InvalidEdit && now.over === next) now.over = over;
      throw error;
    }
  }

  async function refuse(now: Typing, text: string, message: string): Promise<boolean> {
    const say = (said: string): void =>
      setTyped((shown) => (shown?.text === text ? { text, message: said } : shown));
    say(message);
    const takingBack = rules.allOrNothing && now.hasSaved ? write(now, null) : null;
    Object.assign(now, { hasSaved: false, hasDraft: true });
    const refused: RefusedText = { text, message, base: now.base, over: now.over };
    const drafting = device().saveDraft(form, recordId, refused);
    const [drafted] = await Promise.allSettled([drafting, takingBack]);
    if (drafted.status === 'rejected') say(`${message} ${NOT_KEPT}`);
    return drafted.status === 'fulfilled';
  }

  async function accept(now: Typing, text: string, next: string | null): Promise<boolean> {
    const writes = [write(now, next)];
    if (now.hasDraft) writes.push(device().removeDraft(form, recordId));
    Object.assign(now, { hasSaved: true, hasDraft: false });
    const [written, undrafted] = await Promise.allSettled(writes);
    if (undrafted?.status === 'rejected') now.hasDraft = true;
    // After any other failure the engine goes on showing the edit, and the screen warns.
    const isInvalid = written?.status === 'rejected' && written.reason instanceof InvalidEdit;
    return isInvalid ? refuse(now, text, written.reason.message) : !now.hasDraft;
  }

  function enter(text: string, parsed: ReturnType<TypingRules['parse']>): void {
    const now = begin();
    setTyped({ text, message: null });
    now.kept =
      'value' in parsed ? accept(now, text, parsed.value) : refuse(now, text, parsed.message);
    if (!hasFocus.current) void endWhenKept();
  }

  const choose = useStableCallback((next: string | null) =>
    enter(rules.textOf(next), { value: next }),
  );
  const shown = (!locked && typed) || stored;
  return {
    value,
    text: shown.text,
    refusal: shown.message,
    focused,
    onFocus() {
      hasFocus.current = true;
      setFocused(true);
    },
    onBlur() {
      hasFocus.current = false;
      setFocused(false);
      void endWhenKept();
    },
    onChangeText(text) {
      putKeystrokeFirst();
      enter(text, rules.parse(text));
    },
    choose,
  };
}

/** For an answer, a note or a caption, where emptied means not given. */
export const PLAIN_TEXT: TypingRules = {
  textOf: (value) => value ?? '',
  parse: (text) => ({ value: text || null }),
};
