import { expect, test } from '@playwright/test';
import { labelsShown, QUOTED_LABELS } from './support/quotedLabels';

test('every label that help or a caption quotes was shown on a screen', () => {
  const shown = labelsShown();
  expect(QUOTED_LABELS.length).toBeGreaterThan(40);
  expect(
    QUOTED_LABELS.filter((label) => !shown.includes(label)),
    'Correct the help, or let a browser test reach the screen that shows these',
  ).toEqual([]);
});
