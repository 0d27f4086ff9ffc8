import { ENDS_BEFORE_START } from '@emw/core/records/work';
import { difference } from 'es-toolkit';
import { SAYS } from './labels';
import type { Ledger } from './ledger';
import { markNumbered, marksIn } from './marks';
import type { Control, Gesture } from './sight';
import type { Tab } from './tab';

interface Mark {
  /** Who typed it, and where. */
  origin: string;
  isForNewRecord: boolean;
  isCalledSaved?: true;
  /** Someone who was looking at it typed over it, removed it or chose against it. */
  isGivenUp?: true;
}

type Tap = Extract<Gesture, { kind: 'tap' }>;

const marksOf = (controls: Control[]) =>
  controls.flatMap(({ name, value }) => marksIn(`${name} ${value}`));

/** Knows what each person was shown and did, and from that alone what the server must end up with. */
export class Oracle {
  readonly faults: string[] = [];
  private readonly reviewedTimes = new Set<string>();
  private readonly marks = new Map<string, Mark>();

  broke(fault: string) {
    if (!this.faults.includes(fault)) this.faults.push(fault);
  }

  newMark(tab: Tab, box: Control, isNumber: boolean) {
    const { screen } = tab;
    const isForm = screen.boxes.some(({ id, savesAsTyped }) => id === box.id && !savesAsTyped);
    const mark = markNumbered(this.marks.size + 1, isNumber);
    this.marks.set(mark, {
      origin: `${tab.name} typed in "${box.name}" of "${screen.title}"`,
      isForNewRecord: isForm && SAYS.newRecord.test(screen.title),
    });
    return mark;
  }

  /** Takes in what a person has just done, and the screen that followed. */
  watch(tab: Tab, gestures: Gesture[]) {
    for (const gesture of gestures) {
      if (gesture.kind === 'tap') this.tapped(tab, gesture);
      else this.giveUp(difference(marksIn(gesture.before), marksIn(gesture.after)));
    }
    const { screen } = tab;
    const last = gestures.at(-1);
    if (last?.kind === 'tap' && SAYS.save.test(last.control?.name ?? '')) {
      // A form that closes on Save has said that it saved.
      const isGone = ({ id }) => !screen.boxes.some((box) => box.id === id);
      if (!screen.isDialog) this.callSaved(marksOf(last.screen.boxes.filter(isGone)));
    }
    if (screen.saveState === 'Saved') {
      this.callSaved(marksOf(screen.boxes.filter(({ savesAsTyped }) => savesAsTyped)));
    }
    if (/stopped working/.test(screen.text)) this.broke(`${tab.name}'s screen crashed.`);
  }

  answered(person: string, request: string, status: number, body: any) {
    const refused = (what: string) => this.broke(`Offered to ${person}, then refused: ${what}`);
    if (status === 403 || status >= 500) refused(`${request}, ${status} ${body.message}`);
    for (const { recordType, field, message } of body.rejected ?? []) {
      // Each of two people can set one of the times unseen by the other. A review shows both.
      if (message.includes(ENDS_BEFORE_START) && !this.reviewedTimes.has(person)) continue;
      refused(`${recordType}.${field}, "${message}"`);
    }
  }

  judge({ standing, history }: Ledger) {
    // After an earlier fault, what is missing may only be unsent.
    if (this.faults.length === 0) this.findLosses(standing);
    this.findTakeovers(history);
  }

  private findLosses(standing: Ledger['standing']) {
    for (const [mark, { origin, isCalledSaved, isGivenUp }] of this.marks) {
      if (isCalledSaved && !isGivenUp && !standing.has(mark)) {
        this.broke(`Lost: ${mark}, which ${origin}, was called saved. Nobody replaced it.`);
      }
    }
  }

  private findTakeovers(history: Ledger['history']) {
    const written = new Set<string>();
    for (const { recordType, field, oldValue, newValue } of history) {
      const [before, after] = [oldValue, newValue].map((value) => marksIn(String(value)));
      const firstWritten = after.filter((mark) => !written.has(mark));
      firstWritten.forEach((mark) => written.add(mark));
      if (before.length > 0 && firstWritten.some((mark) => this.marks.get(mark)?.isForNewRecord)) {
        this.broke(
          `Turned into another: a form for a new ${recordType} changed the ${field} "${oldValue}" to "${newValue}".`,
        );
      }
    }
  }

  get tally() {
    const marks = [...this.marks.values()];
    const owed = marks.filter(({ isCalledSaved, isGivenUp }) => isCalledSaved && !isGivenUp);
    return { typed: marks.length, owed: owed.length };
  }

  private tapped(tab: Tab, { control, around, screen }: Tap) {
    if (!control || SAYS.leave.test(control.name)) return;
    const answersQuestion = screen.isDialog && screen.title.endsWith('?');
    const isForm = screen.controls.some(({ role }) => role === 'textbox');
    if (SAYS.erase.test(control.name) || (answersQuestion && !isForm)) this.giveUp(marksIn(around));

    if (SAYS.keep.test(control.name)) {
      const sides = screen.controls.filter(({ role }) => role === 'radio');
      const kept = screen.controls.filter(({ role, isChecked }) => isChecked || role === 'textbox');
      this.giveUp(difference(marksOf(sides), marksOf(kept)));
      if (sides.length > 0 && SAYS.workTime.test(screen.text)) this.reviewedTimes.add(tab.owner);
    }
  }

  private callSaved(marks: string[]) {
    for (const mark of marks) Object.assign(this.marks.get(mark) ?? {}, { isCalledSaved: true });
  }

  private giveUp(marks: string[]) {
    for (const mark of marks) Object.assign(this.marks.get(mark) ?? {}, { isGivenUp: true });
  }
}
