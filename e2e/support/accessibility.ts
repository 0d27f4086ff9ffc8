import type { Page } from '@playwright/test';
import type { Result } from 'axe-core';
import { readFileSync } from 'node:fs';

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** What axe finds, by all its rules. Loading it takes as long as a check, so a page keeps it. */
export async function violationsOn(page: Page): Promise<Result[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  return page.evaluate(
    `axe.run({ resultTypes: ['violations'] }).then((found) => found.violations)`,
  );
}
