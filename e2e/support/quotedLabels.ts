// Help names buttons and screens in “quotes”. Every test's browser notes which of those it shows,
// and quotedLabels.spec.ts, which runs last, fails for any that none did.
import type { BrowserContext } from '@playwright/test';
import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { ARTICLES } from '../../core/src/help/library';
import { VIDEOS } from '../../core/src/help/media';

/** Playwright empties this folder before each run. */
const NOTES = 'test-results/labels-shown.txt';

const captions = VIDEOS.map(({ slug }) => readFileSync(`server/videos/${slug}.vtt`, 'utf8'));
export const QUOTED_LABELS = [
  ...new Set((JSON.stringify(ARTICLES) + captions.join()).match(/(?<=“).*?(?=”)/g)),
];

export const labelsShown = () => readFileSync(NOTES, 'utf8').split('\n');

/** Runs in the page. */
function watchFor(labels: string[]) {
  const awaited = new Set(labels);
  // Drawn out of sight, and looked at again after each change.
  const hidden = new Set<Node>();
  function look(text: Node) {
    const element = text.parentElement;
    const label = element?.textContent?.trim() ?? '';
    hidden.delete(text);
    if (!awaited.has(label) || !text.isConnected) return;
    if (!element!.checkVisibility()) return void hidden.add(text);
    awaited.delete(label);
    (window as any).noteLabel(label);
  }
  new MutationObserver((changes) => {
    if (location.pathname.startsWith('/help')) return;
    for (const text of [...hidden]) look(text);
    for (const { type, target, addedNodes } of changes) {
      if (type === 'characterData') look(target);
      for (const node of addedNodes) {
        if (node instanceof Text) look(node);
        const texts = document.createTreeWalker(node, NodeFilter.SHOW_TEXT);
        while (texts.nextNode()) look(texts.currentNode);
      }
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

const noted = new Set<string>();

export async function noteLabelsShownIn(context: BrowserContext) {
  await context.exposeFunction('noteLabel', (label: string) => {
    if (noted.has(label)) return;
    noted.add(label);
    mkdirSync(dirname(NOTES), { recursive: true });
    appendFileSync(NOTES, `${label}\n`);
  });
  await context.addInitScript(watchFor, QUOTED_LABELS);
}
