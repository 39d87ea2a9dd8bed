const { randomUUID } = require('node:crypto');
const { expect, test: baseTest } = require('@playwright/test');

const { createApiClient } = require('../../dev/stack/createApiClient');
const { createOrganization } = require('../../dev/stack/createOrganization');
const { startTestServer } = require('../../dev/stack/startTestServer');
const { createLaunchOptions } = require('./preview');
const { fetchLightsByCode } = require('./serverState');
const { signIn } = require('./signIn');
const { collectViolations } = require('./violations');

// Each worker has its own server and database. Each test has its own organisation on that server.
const test = baseTest.extend({
  /** A pattern for the console errors that a test causes on purpose. */
  expectedConsoleError: [null, { option: true }],

  baseURL: process.env.E2E_PREVIEW_URL,

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern.
    async ({}, provide) => {
      const server = await startTestServer({ corsOrigins: [process.env.E2E_PREVIEW_URL] });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  launchOptions: [({ server }, provide) => provide(createLaunchOptions(server.url)), { scope: 'worker' }],

  organization: async ({ server }, provide, testInfo) => {
    const tenantId = `t_${randomUUID().slice(0, 8)}`;
    await provide(await createOrganization(server, { name: 'Test Airports', tenantId }));
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { path: server.logPath });
    }
  },

  /** `createUser({displayName, isSupervisor})` returns the new user's e-mail address. */
  createUser: ({ organization }, provide) =>
    provide(async ({ displayName = 'Demo Engineer', isSupervisor } = {}) => {
      const email = `${randomUUID()}@airport.example`;
      await organization.createUser({ email, displayName, isSupervisor });
      return email;
    }),

  /** An API client that is signed in as a supervisor, to read and change the server's state directly. */
  api: async ({ server, createUser }, provide) => {
    await provide(
      await createApiClient(server, await createUser({ displayName: 'Demo Supervisor', isSupervisor: true })),
    );
  },

  /** `createAirport(register)` returns `{icao, name, qrPayload, lights}`, with `lights` keyed by code. */
  createAirport: ({ organization, api }, provide) =>
    provide(async (register) => {
      const airport = { icao: 'EGXX', name: 'Test International' };
      await organization.createAirport(airport);
      const [qrPayload] = await Promise.all([
        organization.exportQrPayload(airport.icao),
        organization.importLights(airport.icao, register),
      ]);
      return { ...airport, qrPayload, lights: await fetchLightsByCode(api, airport.icao) };
    }),

  /**
   * `launchApp()` returns the page of a fresh install on a new device. The test fails if that page logs an
   * error or contacts a foreign host.
   */
  launchApp: async ({ browser, baseURL, expectedConsoleError }, provide) => {
    const devices = [];
    await provide(async () => {
      const page = await browser.newPage();
      devices.push({
        page,
        violations: collectViolations(page, { previewUrl: baseURL, expectedConsoleError }),
      });
      await page.goto('/');
      return page;
    });
    await Promise.all(devices.map(({ page }) => page.context().close()));
    expect(devices.flatMap(({ violations }) => violations)).toEqual([]);
  },

  /** `launchSignedInApp({displayName, isSupervisor})` also signs in as a new user. */
  launchSignedInApp: ({ server, createUser, launchApp }, provide) =>
    provide(async (user) => {
      const [email, page] = await Promise.all([createUser(user), launchApp()]);
      await signIn(page, email, server.takeSignInCode);
      return page;
    }),
});

module.exports = { expect, test };
