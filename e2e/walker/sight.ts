export interface Control {
  /** Stays with the element for as long as the page is loaded. */
  id: number;
  role: string;
  name: string;
  href: string | null;
  /** For a text box: its text, and its `inputmode` or `type`. */
  value: string;
  keypad: string;
  isChecked: boolean;
  isInvalid: boolean;
  isInMenu: boolean;
}

export interface Screen {
  path: string;
  /** Of the topmost sheet or question, or else of the screen. */
  title: string;
  /** Tells one opening of a screen or sheet from the next. */
  opening: number;
  isDialog: boolean;
  /** What can be used: the enabled controls of the topmost layer. */
  controls: Control[];
  /** Every text box on show, under a sheet too. */
  boxes: (Control & { savesAsTyped: boolean })[];
  text: string;
  saveState: string;
  syncStatus: string;
}

/** What a finger or a key really met, with what was on show at that instant. */
export type Gesture =
  | { kind: 'tap'; control: Control | null; around: string; screen: Screen }
  | { kind: 'typing'; before: string; after: string };

export interface Sight {
  look(): Screen;
  takeGestures(): Gesture[];
  hasFocus(id: number): boolean;
  /** Scrolls to a control, and gives its box; null if it has left the screen. */
  reach(id: number): { x: number; y: number; width: number; height: number } | null;
}

/** Runs in the page, and reads it by role and label. It knows nothing of the app's own state. */
export function installSight() {
  const CONTROLS =
    'a, button, input, textarea, canvas[aria-label], [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const ROLES = { A: 'link', BUTTON: 'button', INPUT: 'textbox', TEXTAREA: 'textbox' };
  const elements: Element[] = [];
  let gestures: Gesture[] = [];

  function idOf(element: Element) {
    if (!elements.includes(element)) elements.push(element);
    return elements.indexOf(element);
  }

  const shown = (selector: string, within: ParentNode = document) =>
    [...within.querySelectorAll<HTMLInputElement>(selector)].filter((each) =>
      each.checkVisibility({ visibilityProperty: true }),
    );

  const textOf = (element?: HTMLElement | null) =>
    element?.innerText.replace(/\s+/g, ' ').trim() ?? '';

  const controlOf = (element: HTMLInputElement): Control => ({
    id: idOf(element),
    role: element.role ?? ROLES[element.tagName],
    name: element.ariaLabel ?? textOf(element),
    href: element.getAttribute('href'),
    value: element.value ?? '',
    keypad: element.inputMode || element.type,
    isChecked: element.ariaChecked === 'true' || element.checked === true,
    isInvalid: element.ariaInvalid === 'true' || element.nextElementSibling?.role === 'alert',
    isInMenu: element.closest('nav, [role=navigation]') !== null,
  });

  const isUsable = (element: HTMLInputElement) =>
    !element.disabled &&
    !element.readOnly &&
    element.getAttribute('tabindex') !== '-1' &&
    !element.closest('[aria-disabled=true], [aria-hidden=true], [inert]');

  function look(): Screen {
    const dialog = shown('[role=dialog], [role=alertdialog]').at(-1);
    const layer = dialog ?? shown('main, [role=main]').at(-1);
    const [saveState] = shown('[data-testid=save-state]');
    const savesAsTyped = (box: HTMLElement) =>
      saveState?.closest('main, [role=main]')?.contains(box) ||
      box.ariaLabel === 'Caption' ||
      (location.pathname.endsWith('/complete') && /^(What .*\?|Note)$/.test(box.ariaLabel ?? '')) ||
      /saved as you type/i.test(textOf(box.closest<HTMLElement>('[role=dialog]')));
    return {
      path: location.pathname + location.search,
      title: textOf(layer && shown('h1, h2', layer)[0]),
      opening: layer ? idOf(layer) : -1,
      isDialog: dialog !== undefined,
      controls: shown(CONTROLS, dialog).filter(isUsable).map(controlOf),
      boxes: shown('input, textarea').map((box) => ({
        ...controlOf(box),
        savesAsTyped: savesAsTyped(box),
      })),
      text: textOf(document.body),
      saveState: textOf(saveState),
      syncStatus: textOf(shown('[aria-label^="Sync status"]')[0]),
    };
  }

  function noteTap({ target }: Event) {
    const element = (target as Element).closest<HTMLInputElement>(CONTROLS);
    const group = element?.closest<HTMLElement>(
      '[role=group], [role=status], [role=dialog], [role=alertdialog]',
    );
    const typed = group ? shown('input, textarea', group).map(({ value }) => value) : [];
    const control = element && isUsable(element) ? controlOf(element) : null;
    const around = [textOf(group), ...typed].join(' ');
    gestures.push({ kind: 'tap', control, around, screen: look() });
  }

  let before = '';
  const valueIn = ({ target }: Event) => (target as HTMLInputElement).value;
  addEventListener('click', noteTap, true);
  addEventListener('beforeinput', (event) => (before = valueIn(event)), true);
  addEventListener(
    'input',
    (event) => {
      gestures.push({ kind: 'typing', before, after: valueIn(event) });
      before = '';
    },
    true,
  );

  (window as any).sight = {
    look,
    takeGestures() {
      const taken = gestures;
      gestures = [];
      return taken;
    },
    hasFocus: (id) => document.activeElement === elements[id],
    reach(id) {
      const element = elements[id];
      if (!element?.checkVisibility()) return null;
      element.scrollIntoView({ block: 'nearest', inline: 'nearest', behavior: 'instant' });
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x, y, width, height };
    },
  } satisfies Sight;
}
