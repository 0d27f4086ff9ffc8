import { groupBy, mapValues } from 'es-toolkit';
import type { Chance } from '../../server/test/simulation/chance';
import { isInBounds, SAYS } from './labels';
import { marksIn } from './marks';
import type { Control, Screen } from './sight';
import type { Tab } from './tab';

const URGES = {
  type: 36,
  save: 60,
  review: 24,
  other: 14,
  add: 12,
  choose: 5,
  step: 5,
  finish: 3,
  follow: 2,
  leave: 1,
};
export type Urge = keyof typeof URGES;

const TROUBLES = { offline: 4, closedStorage: 3, wait: 2, lostAnswer: 2, back: 2, reload: 1.5 };
export type Trouble = keyof typeof TROUBLES;

function urgeFor({ role, name, href, isInvalid }: Control, { title }: Screen): Urge {
  if (role === 'textbox' || role === 'img' || isInvalid) return 'type';
  if (SAYS.leave.test(name) || name === 'Clear signature') return 'leave';
  if (SAYS.review.test(role === 'radio' ? title : `${name} ${href}`)) return 'review';
  if (SAYS.save.test(name)) return 'save';
  if (SAYS.add.test(name)) return 'add';
  if (SAYS.finish.test(name)) return 'finish';
  if (SAYS.step.test(name) || /^\/visits\/[^/]+$/.test(href ?? '')) return 'step';
  if (role === 'link' || SAYS.history.test(name)) return 'follow';
  return role === 'button' ? 'other' : 'choose';
}

const weightsOf = <K extends string>(weights: Record<K, number>, keys = Object.keys(weights)) =>
  keys.map((key): [number, K] => [Math.ceil(weights[key as K] * 10), key as K]);

/** How likely people are to use each control. Every seed has an errand, and habits of its own. */
export class Habits {
  private readonly urges: typeof URGES;
  private readonly troubles: typeof TROUBLES;
  private readonly signed = new Set<string>();
  private readonly everUsed = new Set<string>();
  /** The names of the controls used in this turn, and of those that it may copy from the last. */
  private turn: string[] = [];
  private example: string[] = [];
  private last?: { id: number; text: string };

  constructor(
    private readonly chance: Chance,
    errand: Urge,
  ) {
    this.urges = mapValues(URGES, (weight) => weight * chance.pick([0.5, 1, 1, 2])!);
    this.urges[errand] = URGES.type * 3;
    this.troubles = mapValues(TROUBLES, (weight) => weight * chance.pick([0.1, 1, 1, 2])!);
  }

  /** Every other person sets about the same thing as the one before. */
  nextTurn() {
    this.example = this.chance.percent(50) ? this.turn : [];
    this.turn = [];
    this.last = undefined;
  }

  trouble(): Trouble {
    return this.chance.weighted(weightsOf(this.troubles));
  }

  control(tab: Tab): Control | undefined {
    const { controls, text, path } = tab.screen;
    // Nobody goes on using what has just changed nothing, or follows a link to where they are.
    const isFutile = ({ id, href }: Control) =>
      href === path || (id === this.last?.id && text === this.last.text);
    const padOf = ({ id }: Control) => `${tab.name} ${id}`;
    const usable = controls.filter(
      (each) =>
        isInBounds(each) &&
        !isFutile(each) &&
        !(each.role === 'img' && this.signed.has(padOf(each))),
    );
    if (usable.length === 0) return undefined;

    const control = this.copied(usable) ?? this.chosen(tab, usable);
    this.last = { id: control.id, text };
    if (control.role === 'img') this.signed.add(padOf(control));
    this.turn.push(control.name);
    this.everUsed.add(control.name);
    return control;
  }

  private copied(usable: Control[]) {
    while (this.example.length > 0) {
      const wanted = this.example.shift();
      const control = usable.find(({ name }) => name === wanted);
      if (control) return control;
    }
    return undefined;
  }

  private chosen({ screen, revealed }: Tab, usable: Control[]) {
    // What a tap has just opened is what the person came for.
    const opened = usable.filter(({ id }) => revealed.has(id));
    const controls = opened.length > 0 && this.chance.percent(75) ? opened : usable;
    const byUrge = groupBy(controls, (control) => urgeFor(control, screen));

    const isBlank = screen.boxes.length > 0 && !screen.boxes.some(({ value }) => marksIn(value)[0]);
    const isUnready = isBlank || usable.some(({ isInvalid }) => isInvalid);
    const urges = { ...this.urges, save: isUnready ? 3 : this.urges.type * 2 };
    const urge = this.chance.weighted(weightsOf(urges, Object.keys(byUrge)));
    return this.chance.weighted(
      byUrge[urge].map((each, place): [number, Control] => [this.pull(each, place), each]),
    );
  }

  /** People mend what is marked, fill in from the top, and are curious about what is new. */
  private pull({ role, name, isInvalid, isInMenu, isChecked }: Control, place: number) {
    if (isInMenu || isChecked) return 1;
    if (isInvalid || role === 'img') return 60;
    if (role === 'textbox') return place === 0 ? 20 : 4;
    return this.everUsed.has(name) ? 3 : 9;
  }
}
