import { openScenario } from './support/preview';
import { expect, test } from './support/test';

test.use({ timezoneId: 'UTC' });

test('acceptance check 11: buying yearly starts a 14-day trial and unlocks USB setup', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-03-10T12:00:00Z') });
  await openScenario(page, 'first-run', { path: '/pro' });

  await page.getByRole('radio', { name: 'Yearly' }).click();
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await expect(page.getByText('Your free trial is on')).toBeVisible();
  await expect(page.getByText('It ends on March 24, 2027.')).toBeVisible();

  await page.getByRole('tab', { name: 'Connect' }).click();
  await page.getByRole('button', { name: 'Use USB', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Check connection' })).toBeVisible();
});

test('acceptance check 12: offline, Pro shows no prices and the cached status', async ({
  page,
}) => {
  await openScenario(page, 'pro-offline-cached');

  await page.getByRole('tab', { name: 'Pro' }).click();

  await expect(page.getByText('Prices unavailable offline')).toBeVisible();
  await expect(page.getByText('You have Pro')).toBeVisible();
});
