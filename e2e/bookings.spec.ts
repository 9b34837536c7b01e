import type { Page } from '@playwright/test';
import { addDays, format } from 'date-fns';
import { formatInTimeZone, fromZonedTime, toZonedTime } from 'date-fns-tz';
import { randomUUID } from 'node:crypto';

import { createLead, type Owner } from './support/api';
import { connectCalendar, listCalendarEvents } from './support/calendar';
import { expect, openApp, test } from './support/fixtures';

/** Books 10:00 a week from today, which is the date that "Next week" selects. */
async function createBooking(owner: Owner, leadId: string) {
  const { timezone } = owner.business;
  const date = format(addDays(toZonedTime(new Date(), timezone), 7), 'yyyy-MM-dd');
  const start = fromZonedTime(`${date}T10:00`, timezone);
  return owner.api.post('/bookings', {
    id: randomUUID(),
    leadId,
    memberId: owner.member.id,
    start,
  });
}

async function showNextWeek(page: Page) {
  await expect(page.getByRole('radio', { name: '4:00 PM' })).toBeVisible();
  // After today's last slot the screen opens on tomorrow.
  const todayButton = page.getByRole('button', { name: 'Today', exact: true });
  if (await todayButton.isVisible()) await todayButton.click();
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(page.getByRole('radio', { name: '9:00 AM' })).toBeVisible();
}

async function expectCalendarTimes(owner: Owner, expectedTimes: string[]) {
  async function listEventTimes() {
    const events = await listCalendarEvents(owner);
    return events.map(({ start }) =>
      formatInTimeZone(start.dateTime, owner.business.timezone, 'HH:mm'),
    );
  }

  await expect.poll(listEventTimes).toEqual(expectedTimes);
}

test('acceptance 6: booking a slot takes it and moves the lead to Booked', async ({
  page,
  owner,
}) => {
  await connectCalendar(owner);
  const lead = await createLead(owner);
  await openApp(page, owner, `/leads/${lead.id}`);

  await page.getByRole('button', { name: 'Book appointment' }).click();
  await showNextWeek(page);
  await page.getByRole('radio', { name: '10:00 AM' }).click();
  await page.getByRole('button', { name: 'Book 10:00 AM' }).click();

  await expect(page.getByRole('tab', { name: 'Booked', selected: true })).toBeVisible();
  await expectCalendarTimes(owner, ['10:00']);
  await page.goto(`/leads/${lead.id}/book`);
  await showNextWeek(page);
  await expect(page.getByRole('radio', { name: '10:00 AM' })).toBeHidden();
});

test('acceptance 7: dismissing frees the slot and removes the calendar event', async ({
  page,
  owner,
}) => {
  await connectCalendar(owner);
  const lead = await createLead(owner);
  await createBooking(owner, lead.id);
  await expectCalendarTimes(owner, ['10:00']);
  await openApp(page, owner, `/leads/${lead.id}`);

  await page.getByRole('button', { name: '10:00–11:00 AM' }).click();
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.getByRole('button', { name: 'Dismiss booking' }).click();

  await expectCalendarTimes(owner, []);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Follow-up', selected: true })).toBeVisible();
  await page.getByRole('button', { name: 'Book appointment' }).click();
  await showNextWeek(page);
  await expect(page.getByRole('radio', { name: '10:00 AM' })).toBeVisible();
});

test('acceptance 9: rescheduling on Pro moves the booking and its calendar event', async ({
  page,
  owner,
}) => {
  await owner.api.post('/subscription/trial');
  await connectCalendar(owner);
  const booking = await createBooking(owner, (await createLead(owner)).id);
  await openApp(page, owner, `/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page.getByRole('radio', { name: '2:00 PM', exact: true }).click();
  await page.getByRole('button', { name: 'Move to 2:00 PM' }).click();

  await expect(page.getByRole('heading', { name: 'Booking', exact: true })).toBeVisible();
  await expect(page.getByText('2:00–3:00 PM')).toBeVisible();
  await expectCalendarTimes(owner, ['14:00']);
});

test('a slot that someone else books first shows "Slot just taken"', async ({ page, owner }) => {
  const lead = await createLead(owner);
  const otherLead = await createLead(owner, 'Noah Becker');
  await openApp(page, owner, `/leads/${lead.id}/book`);
  await showNextWeek(page);
  await page.getByRole('radio', { name: '10:00 AM' }).click();

  await createBooking(owner, otherLead.id);

  await expect(page.getByText('Slot just taken')).toBeVisible();
  await expect(page.getByRole('radio', { name: '10:00 AM' })).toBeHidden();
});
