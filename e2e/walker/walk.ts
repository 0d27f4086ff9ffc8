import type { Chance } from '../../server/test/simulation/chance';
import type { Habits, Trouble } from './habits';
import { SAYS } from './labels';
import type { Oracle } from './oracle';
import type { Person } from './person';
import type { Control, Screen } from './sight';
import type { Tab } from './tab';

/** Before calling something stuck, a person lets this many minutes pass, over this much real time. */
const PATIENCE = { minutes: 8, realMs: 5000 };
const NUMBER_PADS = ['decimal', 'numeric'];

const short = (text: string) => (text.length > 70 ? `${text.slice(0, 69)}…` : text);

/** People taking turns at their screens. The first of them also uses a second tab. */
export class Walk {
  readonly steps: string[] = [];

  constructor(
    private readonly chance: Chance,
    private readonly oracle: Oracle,
    private readonly habits: Habits,
    private readonly people: Person[],
  ) {}

  async begin() {
    await Promise.all(
      this.people.map(async (person) => this.untilLoaded(person, await person.arrive())),
    );
  }

  async wander(stepCount: number) {
    const [first, ...others] = this.people;
    let last: Tab | undefined;
    while (this.steps.length < stepCount && this.oracle.faults.length === 0) {
      const person = this.chance.percent(60) ? first : this.chance.pick(others)!;
      await last?.leave();
      const tab = await this.tabFor(person, last);
      this.habits.nextTurn();
      await this.comeBack(person, tab);
      for (let left = 2 + this.chance.below(5); left > 0; left--) await this.step(person, tab);
      if (this.chance.percent(25)) await this.letTimePass();
      last = tab;
    }
  }

  /** Everyone gets a signal, and looks in the Sync center until it has nothing left to send. */
  async finish() {
    for (const person of this.people) {
      await person.keepAnswers();
      await person.setOffline(false);
      for (const tab of person.tabs) {
        await this.openSyncCenter(person, tab);
        await this.discardRefused(person, tab);
        const isDone = ({ syncStatus, text }: Screen) =>
          /^All synced$|to review$/.test(syncStatus) &&
          !/Waiting to send|Needs attention/.test(text);
        if (!(await this.until(person, tab, isDone))) {
          this.oracle.broke(`Stuck: online, ${tab.name} still sees "${tab.screen.text}".`);
        }
      }
    }
  }

  private note(tab: Tab, deed: string) {
    const { title, syncStatus } = tab.screen;
    const where = [title, syncStatus].filter(Boolean).join(' | ');
    this.steps.push(`${this.steps.length + 1}. ${tab.name} [${short(where)}] ${deed}`);
  }

  /** One tab's work can wake the other, which then answers it. */
  private async rest(person: Person, tab: Tab, waits = false) {
    const look = async (at: Tab, waits = false) => this.oracle.watch(at, await at.rest(waits));
    await look(tab, waits);
    if (await person.hasPickedPhoto()) await look(tab);
    const other = person.tabs.find((each) => each !== tab);
    for (let at = other; at; at = at === tab ? other : tab) {
      const { activity } = at;
      await look(at);
      if (at.activity === activity) break;
    }
  }

  private async until(person: Person, tab: Tab, isSo: (screen: Screen) => boolean) {
    await this.rest(person, tab);
    const deadline = Date.now() + PATIENCE.realMs;
    for (let minutes = 0; minutes < PATIENCE.minutes || Date.now() < deadline; minutes++) {
      if (isSo(tab.screen)) break;
      await this.rest(person, tab, true);
    }
    return isSo(tab.screen);
  }

  private async untilLoaded(person: Person, tab: Tab) {
    if (!(await this.until(person, tab, ({ title }) => title !== ''))) {
      this.oracle.broke(`Stuck: ${tab.name}'s app does not open: "${tab.screen.text}".`);
    }
  }

  private async letTimePass() {
    this.steps.push(`${this.steps.length + 1}. A minute passes.`);
    for (const person of this.people) {
      for (const tab of person.tabs) await this.rest(person, tab, true);
    }
  }

  private async tabFor(person: Person, last?: Tab) {
    const [main, second] = person.tabs;
    if (person !== this.people[0]) return main;
    const isElsewhere = !second || second.screen.path !== main.screen.path;
    if (isElsewhere && this.steps.length > 0 && this.chance.percent(second ? 25 : 60)) {
      this.note(main, 'opens this address in the second tab');
      const tab = await person.openInSecondTab(main.screen.path);
      await this.untilLoaded(person, tab);
      return tab;
    }
    return this.chance.pick(person.tabs.filter((tab) => tab !== last)) ?? main;
  }

  /** No spell without a signal, and no errand elsewhere in the app, lasts for ever. */
  private async comeBack(person: Person, tab: Tab) {
    if (person.isOffline && this.chance.percent(30)) {
      this.note(tab, 'gets a signal');
      await person.setOffline(false);
      await this.rest(person, tab);
    }
    const { boxes, path } = tab.screen;
    const isAway = boxes.length === 0 && !/^\/(visits|conflicts)\/[^/]+(\/complete|$)/.test(path);
    if (isAway && path !== person.workplace && this.chance.percent(60)) {
      this.note(tab, 'opens the first address again');
      await tab.page.goto(person.workplace);
      await this.untilLoaded(person, tab);
    }
  }

  private async step(person: Person, tab: Tab) {
    const control = this.chance.percent(86) ? this.habits.control(tab) : null;
    if (!control) await this.suffer(person, tab, control === null ? this.habits.trouble() : 'back');
    else if (control.role === 'textbox') await this.fillIn(person, tab, control);
    else if (control.role === 'img') await this.sign(tab, control);
    else await this.press(person, tab, control);
    await this.rest(person, tab);

    // Storage is never full here, so the app can always mend this, and it asks to be kept open.
    const isSaved = ({ syncStatus, saveState }: Screen) =>
      ![syncStatus, saveState].includes('Not saved');
    if (!isSaved(tab.screen) && !(await this.until(person, tab, isSaved))) {
      this.oracle.broke(`Stuck: ${tab.name} is told "Not saved" for good.`);
    }
  }

  private async press(person: Person, tab: Tab, control: Control) {
    if (SAYS.save.test(control.name) && !person.isOffline && this.chance.percent(25)) {
      await this.suffer(person, tab, 'lostAnswer');
    }
    const manner = this.chance.weighted([
      [88, 'taps'],
      [8, 'double-taps'],
      [4, 'taps twice on'],
    ]);
    this.note(tab, `${manner} "${short(control.name)}"`);
    const tapAgain = await tab.tap(control, manner === 'double-taps' ? 2 : 1);
    if (manner !== 'taps twice on') return;
    await this.rest(person, tab);
    await tapAgain();
  }

  private async fillIn(person: Person, tab: Tab, box: Control) {
    const isNumber = NUMBER_PADS.includes(box.keypad);
    const isEmail = box.keypad === 'email';
    const isProse = box.keypad === 'textarea';
    const replaces = isNumber || isEmail || this.chance.percent(isProse ? 15 : 65);
    const looksFirst = this.chance.percent(50);
    await tab.tap(box);
    if (looksFirst) await this.rest(person, tab);
    if (!(await tab.hasFocusIn(box))) return this.note(tab, `taps at "${box.name}" and misses`);

    if (box.keypad.startsWith('date')) {
      this.note(tab, `turns "${box.name}" on by one`);
      return tab.page.keyboard.press('ArrowUp');
    }
    const mark = this.oracle.newMark(tab, box, isNumber);
    const shown = tab.screen.boxes.find(({ id }) => id === box.id)?.value ?? '';
    const manner = shown ? `${replaces ? 'over' : 'after'} "${short(shown)}" ` : '';
    this.note(tab, `${looksFirst ? 'types' : 'at once types'} ${mark} ${manner}in "${box.name}"`);
    await tab.type(isEmail ? `${mark}@example.test` : replaces ? mark : ` ${mark}`, replaces);
  }

  private sign(tab: Tab, pad: Control) {
    this.note(tab, 'has the customer sign');
    return tab.draw(pad);
  }

  private async suffer(person: Person, tab: Tab, trouble: Trouble) {
    const troubles: Record<Trouble, [string, () => Promise<unknown>]> = {
      wait: ['waits a minute', () => this.rest(person, tab, true)],
      offline: ['has no signal', () => person.setOffline(true)],
      lostAnswer: ['will lose the next answer', () => person.loseNextAnswer()],
      back: ['presses the browser’s Back', () => tab.goBack()],
      reload: ['reloads', () => tab.page.reload().then(() => this.untilLoaded(person, tab))],
      closedStorage: ['has the storage closed', () => tab.closeStorage()],
    };
    const [deed, happen] = troubles[trouble];
    this.note(tab, deed);
    await happen();
  }

  /** The way out of a refusal that no device could foresee. The oracle has heard any other. */
  private async discardRefused(person: Person, tab: Tab) {
    await this.until(person, tab, ({ text }) => !text.includes('Waiting to send'));
    for (const label of ['Discard', 'Discard for good']) {
      const control = tab.screen.controls.find(({ name }) => name === label);
      if (!control) return;
      this.note(tab, `taps "${label}"`);
      await tab.tap(control);
      await this.rest(person, tab);
    }
  }

  /** By its link where there is one, since a reload could shake loose what is stuck. */
  private async openSyncCenter(person: Person, tab: Tab) {
    await this.rest(person, tab);
    for (let tries = 0; tries < 4; tries++) {
      const { controls } = tab.screen;
      const way =
        controls.find(({ href }) => href === '/sync') ??
        controls.find(({ name }) => /^(Close|Back)$/.test(name));
      if (!way) break;
      await tab.tap(way);
      await this.rest(person, tab);
      if (tab.screen.path === '/sync' && !tab.screen.isDialog) return;
    }
    await tab.page.goto('/sync');
  }
}
