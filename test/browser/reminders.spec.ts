import { STARTER_MIX } from '@/data/starterMix';
import { createReminder, createWeeklyTiming, STARTER_TARGET } from '@/test/support/reminders';

import { getRadio } from './support/controls';
import {
  button,
  expect,
  expectAccessibleInBothThemes,
  openApp,
  sheet,
  test,
} from './support/fixtures';

const MONDAY_22_29 = Date.parse('2027-01-11T22:29Z');
const REMINDER = createReminder(STARTER_TARGET, createWeeklyTiming([1], '22:30'));
const REMINDER_RECORDS = { [`reminders/${REMINDER.id}`]: REMINDER };

test.use({ permissions: ['notifications'], timezoneId: 'UTC' });

/** Records the page's real `Notification` objects, which Playwright cannot otherwise reach. */
function recordNotifications(page) {
  return page.addInitScript(() => {
    window.notifications = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.notifications.push(this);
      }
    };
  });
}

const getNotifications = (page) =>
  page.evaluate(() => window.notifications.map(({ title, silent }) => ({ title, silent })));
const clickNotification = (page) =>
  page.evaluate(() => window.notifications.at(-1).dispatchEvent(new Event('click')));

test.describe('delivery', () => {
  test.beforeEach(async ({ page }) => {
    await recordNotifications(page);
    await page.clock.install({ time: MONDAY_22_29 });
  });

  test('check 10: a Monday reminder is silent until its notification is clicked', async ({
    page,
    output,
  }) => {
    await openApp(page, {}, '/reminders');
    await button(page, 'Add reminder').click();
    await page.getByLabel('Time', { exact: true }).fill('22:30');
    await getRadio(page, 'Repeat').click();
    await page.getByRole('checkbox', { name: 'Monday' }).click();
    await page.clock.setSystemTime(MONDAY_22_29);
    await button(page, 'Save').click();
    await expect(page.getByText(/^Reminder set for today/)).toBeVisible();

    await page.clock.fastForward('01:00');
    expect(await getNotifications(page)).toEqual([{ title: 'Porch at Dusk', silent: true }]);
    await output.expectSilence();

    await clickNotification(page);
    await output.expectSound();
    await expect(button(page, /^Porch at Dusk, Playing/)).toBeVisible();
  });

  test('a replayed click does not restart a paused mix', async ({ page, output }) => {
    await openApp(page, REMINDER_RECORDS, '/reminders');
    await page.clock.fastForward('01:00');
    await clickNotification(page);
    await output.expectSound();
    await button(page, 'Pause').click();
    await clickNotification(page);
    await output.expectSilence();
  });

  test('a name with emoji, right-to-left text and markup stays text', async ({ page }) => {
    const name = '🌧️ مطر <b>&amp;</b> {{time}}';
    const mixRecords = { [`mixes/${STARTER_MIX.id}`]: { ...STARTER_MIX, name } };
    await openApp(page, { ...REMINDER_RECORDS, ...mixRecords }, '/reminders');
    await page.clock.fastForward('01:00');
    expect(await getNotifications(page)).toMatchObject([{ title: name }]);
    await expect(page.getByText(name, { exact: true })).toBeVisible();
    await expect(page.getByRole('switch')).toHaveAccessibleName(`${name} at 10:30 PM`);
  });
});

test('a disabled reminder stays disabled after a reload', async ({ page }) => {
  await openApp(page, REMINDER_RECORDS, '/reminders');
  await page.getByRole('switch').click();
  await page.reload();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('Undo restores a deleted reminder', async ({ page }) => {
  await openApp(page, REMINDER_RECORDS, '/reminders');
  await button(page, /Edit reminder$/).click();
  await button(page, 'Delete reminder').click();
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('switch')).toBeChecked();
});

test('closing an edited form asks before discarding its values', async ({ page }) => {
  await openApp(page, REMINDER_RECORDS, '/reminders');
  await button(page, /Edit reminder$/).click();
  await page.getByLabel('Time', { exact: true }).fill('06:45');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('06:45');

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(button(page, /^10:30\sPM/)).toBeVisible();
});

test('a double click on Save creates one reminder', async ({ page }) => {
  await openApp(page, {}, '/reminders');
  await button(page, 'Add reminder').click();
  await button(page, 'Save').dblclick();
  await expect(sheet(page, 'New reminder')).toBeHidden();
  await expect(page.getByRole('switch')).toHaveCount(1);
});

test('a reminder can be created with the keyboard alone', async ({ page }) => {
  async function activateByKeyboard(control) {
    await control.waitFor();
    while (!(await control.evaluate((element) => element === document.activeElement))) {
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Space');
  }

  await openApp(page, {}, '/reminders');
  await activateByKeyboard(button(page, 'Add reminder'));
  await activateByKeyboard(button(page, /Change mix or sound$/));
  await activateByKeyboard(getRadio(page, /^Porch at Dusk/));
  await activateByKeyboard(getRadio(page, 'Repeat'));
  await activateByKeyboard(page.getByRole('checkbox', { name: 'Daily' }));
  await activateByKeyboard(button(page, 'Save'));
  await expect(button(page, /Porch at Dusk\. Every day\./)).toBeVisible();
});

test('the list, editor and picker have no axe violations in either theme', async ({ page }) => {
  await openApp(page, REMINDER_RECORDS, '/reminders');
  await expectAccessibleInBothThemes(page);
  await button(page, /Edit reminder$/).click();
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await expectAccessibleInBothThemes(page);
  await button(page, /Change mix or sound$/).click();
  await expect(getRadio(page, /^Porch at Dusk/)).toBeInViewport();
  await expectAccessibleInBothThemes(page);
});
