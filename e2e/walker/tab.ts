import type { Page } from '@playwright/test';
import type { Pace } from './pace';
import type { Control, Gesture, Screen, Sight } from './sight';

declare const pace: Pace;
declare const sight: Sight;

/** One browser tab, with the hands and eyes of the person at it. */
export class Tab {
  screen!: Screen;
  /** The controls that the last tap brought up on the same screen. */
  revealed = new Set<number>();
  activity = 0;

  constructor(
    readonly owner: string,
    readonly name: string,
    readonly page: Page,
  ) {}

  /** Lets the app finish, looks again, and gives the gestures made since the last look. */
  async rest(waits: boolean): Promise<Gesture[]> {
    const before = this.screen;
    const seen = await this.page.evaluate(async (waits) => {
      await pace.rest(waits);
      return JSON.stringify([sight.look(), sight.takeGestures(), pace.activity()]);
    }, waits);
    const [screen, gestures, activity] = JSON.parse(seen) as [Screen, Gesture[], number];
    Object.assign(this, { screen, activity });
    if (gestures.some(({ kind }) => kind === 'typing')) this.revealed.clear();
    else if (gestures.length > 0) {
      const known = before?.opening === screen.opening ? before.controls : screen.controls;
      const fresh = screen.controls.filter(({ id }) => !known.some((old) => old.id === id));
      this.revealed = new Set(fresh.map(({ id }) => id));
    }
    return gestures;
  }

  private reach({ id }: Control) {
    return this.page.evaluate((id) => sight.reach(id), id);
  }

  /** Taps where the control is, whatever covers it. Gives a way to tap that spot again. */
  async tap(control: Control, times = 1) {
    const box = await this.reach(control);
    const tapSpot = async (clickCount = 1) => {
      if (!box) return;
      await this.page.mouse.click(box.x + box.width / 2, box.y + box.height / 2, { clickCount });
    };
    await tapSpot(times);
    return tapSpot;
  }

  hasFocusIn({ id }: Control) {
    return this.page.evaluate((id) => sight.hasFocus(id), id);
  }

  /** In two strokes, so that the second can meet the first one's write. */
  async type(text: string, replaces: boolean) {
    const { keyboard } = this.page;
    await keyboard.press(replaces ? 'ControlOrMeta+a' : 'ControlOrMeta+End');
    await keyboard.insertText(text.slice(0, -2));
    await keyboard.insertText(text.slice(-2));
  }

  async draw(pad: Control) {
    const box = await this.reach(pad);
    if (!box) return;
    const { mouse } = this.page;
    await mouse.move(box.x + 30, box.y + 120);
    await mouse.down();
    await mouse.move(box.x + 200, box.y + 40, { steps: 5 });
    await mouse.up();
  }

  /** A browser blurs the field of a tab that is left. A headless one has to be told. */
  leave() {
    return this.page.evaluate(() => (document.activeElement as HTMLElement | null)?.blur());
  }

  goBack() {
    return this.page.evaluate(
      () =>
        new Promise<void>((done) => {
          const { navigation } = window as any;
          const previous = navigation.entries()[navigation.currentEntry.index - 1];
          if (!previous?.sameDocument) return done();
          navigation.addEventListener('currententrychange', () => done(), { once: true });
          history.back();
        }),
    );
  }

  closeStorage() {
    return this.page.evaluate(() => pace.closeStorage());
  }
}
