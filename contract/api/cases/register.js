import { createTorque } from '../requests';

/** These cases change the register, so they use the second organisation's only light. */
export function describeRegister(api) {
  const location = { tenantId: 't_south', icao: 'EGXS' };
  const getJson = async (path) => (await api.outsider.get(path)).data;
  const getAirport = async () => (await getJson('/airports')).items[0];
  const getLight = async () => (await getJson(`/airports/${(await getAirport()).id}/lights`)).items[0];

  describe('imported photometric readings', () => {
    beforeAll(async () => {
      await api.backend.importReadings(location, await getLight(), [
        { measuredOn: '2025-02-01', intensityCd: 4200 },
        { measuredOn: '2024-02-01', intensityCd: 5100 },
      ]);
    });

    it("set the light's result from the newest", async () => {
      expect(await getLight()).toMatchObject({ lastIntensityCd: 4200, photometricDate: '2025-02-01' });
    });

    it("are all kept in the light's history, without an author", async () => {
      const { items } = await getJson(`/lights/${(await getLight()).id}/history`);

      expect(items.filter(({ kind }) => kind === 'photometric_reading')).toMatchObject([
        { userId: null, userName: null, record: { measuredOn: '2025-02-01', intensityCd: 4200 } },
        { userId: null, userName: null, record: { measuredOn: '2024-02-01', intensityCd: 5100 } },
      ]);
    });
  });

  describe('a decommissioned light', () => {
    beforeAll(async () => api.backend.decommissionLight(location, await getLight()));

    it("stays in the feed and leaves the airport's count", async () => {
      expect((await getLight()).decommissionedAt).toEqual(expect.any(String));
      expect((await getAirport()).lightCount).toBe(0);
    });

    it('still accepts a record that a device had queued', async () => {
      expect((await api.outsider.post('/actions', createTorque(await getLight()))).status).toBe(201);
    });
  });
}
