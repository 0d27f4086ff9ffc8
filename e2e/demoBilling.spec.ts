import { expect, signIn, test } from './support/fixtures';
import { control, openUnderMore } from './support/office';
import { openScreen } from './support/openScreen';
import { screensOfDemo } from './support/tour';

test.use({ demo: true, serviceWorkers: 'block' });

test('in the demo the owner can expire, restore and buy the subscription', async ({
  page,
  firm,
}) => {
  await signIn(page, firm.owner);
  await openUnderMore(page, 'Subscription');
  await page.getByRole('radio', { name: 'Expired' }).click();
  await expect(page.getByText('Read only', { exact: true })).toBeVisible();
  await control(page, 'Restore purchase').click();
  await expect(page.getByText('There is no purchase to restore')).toBeVisible();

  await control(page, 'Subscribe').click();
  await expect(page.getByText('Your subscription is active')).toBeVisible();
  await expect(page.getByText('Read only', { exact: true })).toHaveCount(0);
  await control(page, 'Restore purchase').click();
  await expect(page.getByText('Subscription restored')).toBeVisible();
});

const WRITES =
  /^(Add|New|Edit|Save|Plan|Invite|Send|Create|Publish|Complete|Correct|Preview|Sign now|Keep|Close$|Reopen|Cancel visit|Withdraw$|Replace (link|version)|Mark (ordered|received|as seen)|Generate|Group jobs|Import|Move|Retire|Remove|Upload)\b/;
const FIRST_STEP_OF_AN_EXPORT = 'New package';

test('after the trial every screen says so, and offers no way to create or edit', async ({
  page,
  server,
}) => {
  test.setTimeout(600_000);
  const account = await server.demoAccount('owner');
  const owner = server.client((await server.client().post('/auth/signin', account)).token);
  const { 'not-found': _, ...screens } = await screensOfDemo(owner);
  await owner.post('/subscription', { subscriptionStatus: 'expired' });
  try {
    await signIn(page, account);
    for (const [name, address] of Object.entries(screens)) {
      if (process.env.SCREENS && !name.match(process.env.SCREENS)) continue;
      await openScreen(page, address);
      await expect(page.getByText('The trial or subscription has ended.'), name).toBeVisible();
      const enabled = { name: WRITES, disabled: false };
      const labels = await page
        .getByRole('button', enabled)
        .or(page.getByRole('link', enabled))
        .evaluateAll((all) => all.flatMap((each) => each.getAttribute('aria-label') ?? []));
      expect
        .soft(
          labels.filter((label) => label !== FIRST_STEP_OF_AN_EXPORT),
          name,
        )
        .toEqual([]);
    }
  } finally {
    await owner.post('/subscription', { subscriptionStatus: 'trial' });
  }
});
