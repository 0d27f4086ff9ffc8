const ID = 'printed-page';
const IN_PLACE_OF_THE_APP = `
  html, body { height: auto !important; overflow: visible !important; background: none !important }
  body > * { display: none !important }
  body > #${ID} { display: block !important }`;

let putAway: (() => void) | undefined;

/**
 * Opens the browser's print dialog, which offers "Save as PDF". The page takes the app's place on
 * paper only. It is not put in a frame, because phones may print the window around one instead.
 */
export async function printPage(html: string, name: string): Promise<void> {
  putAway?.();
  const source = new DOMParser().parseFromString(html, 'text/html');
  const ownStyles = [...source.querySelectorAll('style')].map(({ textContent }) => textContent);
  const style = Object.assign(document.createElement('style'), {
    media: 'print',
    textContent: [...ownStyles, IN_PLACE_OF_THE_APP].join('\n'),
  });
  const page = Object.assign(document.createElement('div'), { id: ID, hidden: true });
  page.append(style, ...source.body.childNodes);
  await Promise.allSettled([...page.querySelectorAll('img')].map((picture) => picture.decode()));

  // The title is the name that "Save as PDF" proposes.
  const [appTitle, title] = [document.title, name.replace(/\.pdf$/, '')];
  document.title = title;
  const shownTitle = document.title;
  document.body.append(page);
  // Android sends `afterprint` at once, and draws the page again for each change of paper. So the
  // page stays until the person is back in the app.
  const listening = new AbortController();
  putAway = () => {
    listening.abort();
    page.remove();
    if (document.title === shownTitle) document.title = appTitle;
  };
  for (const type of ['pointerdown', 'keydown', 'popstate'])
    window.addEventListener(type, putAway, { capture: true, signal: listening.signal });
  window.print();
}
