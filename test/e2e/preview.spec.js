import { expect } from '@playwright/test';
import { test } from './fixtures';

const WIDE_WINDOW = { viewport: { width: 1280, height: 800 } };

const measureBounds = (locator) =>
  locator.evaluate((element) => element.getBoundingClientRect().toJSON());

test('on a wide window, a menu stays inside the phone frame', async ({ openApp }) => {
  const app = await openApp('', WIDE_WINDOW);
  await app.pressButton('Load sample season');
  await app.pressButton('Continue scoring');
  await app.pressButton(/^Options/);

  const frame = await measureBounds(app.page.locator('.phone'));
  const menu = await measureBounds(app.getByRole('menu'));
  expect(menu.left).toBeGreaterThanOrEqual(frame.left);
  expect(menu.top).toBeGreaterThanOrEqual(frame.top);
  expect(menu.right).toBeLessThanOrEqual(frame.right);
  expect(menu.bottom).toBeLessThanOrEqual(frame.bottom);
});

test('a score saved on a full disk is stored once there is space', async ({ openApp }) => {
  const app = await openApp('?sample', WIDE_WINDOW);
  await app.pressControl('checkbox', 'Disk full');
  await app.pressButton('Continue scoring');
  await app.pressButton(/Maya Alvarez/);
  await app.typeText('Floor', '9');
  await app.pressButton('Save');
  await expect(app.getByRole('alert')).toContainText('Could not save file; free some space.');

  await app.pressControl('checkbox', 'Disk full');
  await expect(app.getByRole('alert')).toBeHidden();
  await app.page.reload();
  await app.pressButton('Continue scoring');
  await app.pressButton(/Maya Alvarez/);
  await expect(app.getField('Floor')).toHaveValue('9.000');
});
