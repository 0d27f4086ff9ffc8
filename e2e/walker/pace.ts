export interface Pace {
  /** Resolves once the app has nothing left to do; with `waits`, after its slow timers have run too. */
  rest(waits: boolean): Promise<void>;
  /** Grows with everything that the app does. */
  activity(): number;
  closeStorage(): void;
}

/**
 * Runs in the page, before the app. It holds the app's timers until the walker lets time pass, and
 * follows its requests and writes, so that a walk takes the same course on a fast or a busy machine.
 */
export function installPace() {
  const HELD_FROM_MS = 30;
  const SLOW_FROM_MS = 1000;
  const HELD_UP_TO_MS = 120_000;
  const MOST_ROUNDS = 6;
  const RESTLESS_MS = 60_000;

  const { setTimeout: setReal, clearTimeout: clearReal, fetch: fetchReal } = window;
  const held = new Map<number, { delay: number; run(): void }>();
  const underWay = new Set<unknown>();
  const databases = new Set<IDBDatabase>();
  let activity = 0;
  let onAllEnded: (() => void) | undefined;

  function end(work: unknown) {
    if (underWay.delete(work)) activity += 1;
    if (underWay.size === 0) onAllEnded?.();
  }

  function begin(work: unknown) {
    underWay.add(work);
    return () => end(work);
  }

  function follow(target: EventTarget, ...lastEvents: string[]) {
    const ended = begin(target);
    for (const event of lastEvents) target.addEventListener(event, ended);
  }

  function after(owner: any, method: string, notice: (result: any, self: any) => unknown) {
    const original = owner[method];
    owner[method] = function (...words: unknown[]) {
      const result = original.apply(this, words);
      notice(result, this);
      return result;
    };
  }

  function followPromise(promise: Promise<unknown>) {
    const ended = begin(promise);
    promise.then(ended, ended);
  }

  window.setTimeout = ((callback: (...words: unknown[]) => void, delay = 0, ...words) => {
    const run = () => callback(...words);
    if (delay > HELD_UP_TO_MS) return setReal(run, delay);
    if (delay >= HELD_FROM_MS) {
      const id = setReal(() => undefined);
      held.set(id, { delay, run });
      return id;
    }
    const id = setReal(() => {
      end(id);
      run();
    }, delay);
    begin(id);
    return id;
  }) as typeof setTimeout;
  window.clearTimeout = (id: any) => {
    held.delete(id);
    end(id);
    clearReal(id);
  };

  window.fetch = (...words) => {
    const answer = fetchReal(...words);
    followPromise(answer);
    return answer;
  };
  after(XMLHttpRequest.prototype, 'send', (_, request) => follow(request, 'loadend'));
  after(SubtleCrypto.prototype, 'digest', followPromise);
  after(Blob.prototype, 'arrayBuffer', followPromise);
  after(HTMLImageElement.prototype, 'decode', followPromise);
  after(window, 'createImageBitmap', followPromise);
  after(BroadcastChannel.prototype, 'postMessage', () => (activity += 1));
  after(IDBDatabase.prototype, 'transaction', (writing) => follow(writing, 'complete', 'abort'));
  after(IDBFactory.prototype, 'open', (opening: IDBOpenDBRequest) => {
    follow(opening, 'success', 'error');
    opening.addEventListener('success', () => databases.add(opening.result));
  });
  new MutationObserver(() => (activity += 1)).observe(document, { childList: true, subtree: true });

  // The page is laid out and can be tapped, but nobody pays for its pixels.
  const unpainted = new CSSStyleSheet();
  unpainted.replaceSync('body { opacity: 0 } * { animation: none !important; caret-color: #0000 }');
  document.adoptedStyleSheets.push(unpainted);

  let drawn = 0;
  async function untilIdle() {
    let seen: number;
    do {
      if (underWay.size > 0) await new Promise<void>((resolve) => (onAllEnded = resolve));
      seen = activity;
      if (drawn !== activity) await new Promise(requestAnimationFrame);
      drawn = seen;
      await (window as any).scheduler.postTask(() => undefined, { priority: 'background' });
    } while (underWay.size > 0 || seen !== activity);
  }

  function runTimers(belowMs: number) {
    const due = [...held].filter(([, { delay }]) => delay < belowMs);
    for (const [id, { run }] of due.sort(([, one], [, other]) => one.delay - other.delay)) {
      if (held.delete(id)) run();
    }
    return due.length > 0;
  }

  async function rest(waits: boolean) {
    await untilIdle();
    if (waits && runTimers(Infinity)) await untilIdle();
    for (let round = 0; round < MOST_ROUNDS && runTimers(SLOW_FROM_MS); round++) await untilIdle();
  }

  (window as any).pace = {
    rest: (waits) =>
      new Promise((resolve, reject) => {
        const giveUp = () => reject(new Error(`The app does not come to rest: ${[...underWay]}`));
        const limit = setReal(giveUp, RESTLESS_MS);
        rest(waits)
          .then(resolve, reject)
          .finally(() => clearReal(limit));
      }),
    activity: () => activity,
    // As iOS does to a page in the background: no event says so.
    closeStorage: () => databases.forEach((database) => database.close()),
  } satisfies Pace;
}
