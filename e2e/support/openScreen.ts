import { expect, type Page, type Request } from '@playwright/test';

/** Runs in the page. Tells whether it stays as it is for three frames, with nothing still loading. */
async function isAtRest() {
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document, { subtree: true, childList: true, characterData: true });
  await document.fonts.ready;
  for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  observer.disconnect();
  return !hasChanged && [...document.images].every(({ complete }) => complete);
}

/** `act` calls `listen` once the requests that follow are its screen's own. */
async function untilDrawn(page: Page, act: (listen: () => void) => Promise<unknown>) {
  const unanswered = new Set<Request>();
  let asked = 0;
  const begin = (request: Request) => {
    unanswered.add(request);
    asked += 1;
  };
  const end = (request: Request) => void unanswered.delete(request);

  await act(() => page.on('request', begin).on('requestfinished', end).on('requestfailed', end));
  await page.getByRole('heading', { level: 1 }).waitFor();
  async function stillAwaited() {
    const before = asked;
    if (unanswered.size > 0) return [...unanswered].map((request) => request.url());
    if (await page.getByText('Loading…').count()) return ['Loading…'];
    return (await page.evaluate(isAtRest)) && asked === before ? [] : ['drawing'];
  }
  await expect.poll(stillAwaited, { message: page.url(), intervals: [25] }).toEqual([]);
  page.off('request', begin).off('requestfinished', end).off('requestfailed', end);
}

/** Loads an address afresh, and waits until its screen has all its answers and has drawn them. */
export const openScreen = (page: Page, address: string) =>
  untilDrawn(page, (listen) => {
    // Listening begins with the new page, whose first requests are for the code that draws a heading.
    page.once('framenavigated', listen);
    return page.goto(address);
  });

export const resizeScreen = (page: Page, viewport: { width: number; height: number }) =>
  untilDrawn(page, (listen) => {
    listen();
    return page.setViewportSize(viewport);
  });
