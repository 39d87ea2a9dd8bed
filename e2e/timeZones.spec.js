const { addAndOpenAirport } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { getLightColor, selectMapView, setTorqueDate, tapLight } = require('./support/map');
const { generateRegister } = require('./support/register');

// The clocks change in the early hours of each `date`. The instants are 00:30 on it and 23:30 the night before.
const CASES = [
  {
    timezoneId: 'Europe/Stockholm',
    date: '2025-03-30',
    afterMidnight: '2025-03-29T23:30:00Z',
    beforeMidnight: '2025-03-29T22:30:00Z',
  },
  {
    timezoneId: 'America/Los_Angeles',
    date: '2025-11-02',
    afterMidnight: '2025-11-02T07:30:00Z',
    beforeMidnight: '2025-11-02T06:30:00Z',
  },
  {
    timezoneId: 'Pacific/Auckland',
    date: '2025-04-06',
    afterMidnight: '2025-04-05T11:30:00Z',
    beforeMidnight: '2025-04-05T10:30:00Z',
  },
];

for (const { timezoneId, date, afterMidnight, beforeMidnight } of CASES) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the torque date starts at local midnight, and an install date does not move', async ({
      createAirport,
      launchSignedInApp,
    }) => {
      const register = generateRegister(2, {
        'L-1': { lastTorqueNm: 40, lastTorqueAt: afterMidnight, installDate: '2020-05-01' },
        'L-2': { lastTorqueNm: 40, lastTorqueAt: beforeMidnight },
      });
      const [airport, page] = await Promise.all([createAirport(register), launchSignedInApp()]);
      await addAndOpenAirport(page, airport);
      await selectMapView(page, 'Torque Status');

      await setTorqueDate(page, date);

      await expect.poll(() => getLightColor(page, airport.lights['L-1'])).toBe('yellow');
      expect(await getLightColor(page, airport.lights['L-2'])).toBe('cyan');

      await tapLight(page, airport.lights['L-1']);
      await page.getByRole('tab', { name: 'Asset' }).click();

      await expect(page.getByText('1 May 2020', { exact: true })).toBeVisible();
    });
  });
}
