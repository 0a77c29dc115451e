import { fileReport, getButton, getField, openTab, sendMessage } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance check 7: a message and a report with two photos wait offline as two items, then upload', async ({
  page,
  driver,
  device,
  dispatcher,
  account,
  queryPostgres,
}) => {
  await driver.goToTripList();
  await expect.poll(async () => (await dispatcher.getShift()).status).toBe('active');
  await expect.poll(() => device.queryDeviceDatabase('select 1 from outbox')).toEqual([]);
  await device.setNetworkMode('offline');

  await openTab(page, 'Messages');
  await sendMessage(page, 'Road closed at the bridge');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await fileReport(page, 2);

  const banner = page.getByText('Offline — 2 items waiting').filter({ visible: true });
  await expect(banner.first()).toBeVisible();
  await device.setNetworkMode('online');
  await expect(page.getByText('Uploaded')).toBeVisible();
  expect(
    await queryPostgres(
      `select (select count(*)::int from messages where driver_id = $1) as "messageCount",
              (select count(*)::int from incidents join shifts on shifts.id = shift_id
               join photos on photos.id = any(photo_ids) where shifts.driver_id = $1) as "photoCount"`,
      [account.id],
    ),
  ).toEqual([{ messageCount: 1, photoCount: 2 }]);
});

test('a dispatcher’s message is unread until the thread is opened', async ({
  page,
  driver,
  dispatcher,
  queryPostgres,
}) => {
  await driver.goToTripList();
  const { id } = await dispatcher.sendMessage('Hold at Rail Station');
  await expect(page.getByRole('tab', { name: /Messages.*1/ })).toBeVisible();

  await openTab(page, 'Messages');

  await expect
    .poll(() => queryPostgres('select from messages where id = $1 and read_at is not null', [id]))
    .toHaveLength(1);
});

test('a double tap on a canned reply sends it once', async ({ page, driver, device }) => {
  await driver.goToTripList();
  await openTab(page, 'Messages');

  await getButton(page, 'Detour').dblclick();

  await expect(page.getByText('Sent')).toBeVisible();
  expect(await device.queryDeviceDatabase('select body from messages')).toEqual([['Detour']]);
});

test('typing is locked while the bus moves, and canned replies are not', async ({
  page,
  driver,
  device,
}) => {
  await driver.goToTripRun();
  await device.driveForSeconds(20);
  await device.freeze();

  await getButton(page, /^Messages/).click();

  await expect(page.getByText('Typing is locked while moving')).toBeVisible();
  await expect(getField(page, 'Message dispatch')).toBeHidden();
  await expect(getButton(page, 'Running late')).toBeEnabled();
});
