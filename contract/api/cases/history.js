import { createInspection, createTorque, storeFault } from '../requests';

export function describeHistory(api) {
  async function getHistoryPage(light, cursor) {
    return (await api.engineer.get(`/lights/${light.id}/history`, { params: { cursor } })).data;
  }

  describe("a light's history", () => {
    it('is empty before any record', async () => {
      expect(await getHistoryPage(api.takeLight())).toEqual({ items: [], cursor: null, hasMore: false });
    });

    it('holds each stored record with its author', async () => {
      const { data } = await api.supervisor.post('/actions', createTorque(api.takeLight()));
      const { light, fault, ...record } = data;

      expect((await getHistoryPage(light)).items).toEqual([
        {
          id: record.id,
          kind: 'action',
          occurredAt: '2025-01-06T02:14:00.000Z',
          lightId: light.id,
          lightCode: light.code,
          userId: record.userId,
          userName: 'Demo Supervisor',
          record,
        },
      ]);
    });

    it('is ordered newest first, with ties in reverse order of arrival', async () => {
      const light = api.takeLight();
      const items = [
        createTorque(light, { torqueNm: 41 }),
        createTorque(light, { torqueNm: 42 }),
        createTorque(light, { torqueNm: 43, createdAt: '2024-01-01T00:00:00.000Z' }),
      ];
      await api.engineer.post('/actions/batch', { items });

      const page = await getHistoryPage(light);

      expect(page.items.map((item) => item.record.torqueNm)).toEqual([42, 41, 43]);
    });

    it('continues from its cursor after 50 items', async () => {
      const light = api.takeLight();
      const items = Array.from({ length: 51 }, () => createTorque(light));
      await api.engineer.post('/actions/batch', { items });

      const firstPage = await getHistoryPage(light);
      const secondPage = await getHistoryPage(light, firstPage.cursor);

      expect(firstPage.hasMore).toBe(true);
      expect(secondPage).toMatchObject({ items: [{ id: items[0].id }], hasMore: false });
    });
  });

  describe("an airport's history", () => {
    let light;
    let supervisorId;

    beforeAll(async () => {
      const { lightId } = await storeFault(api, 'closed');
      await api.engineer.post(
        '/inspections',
        createInspection({ id: lightId }, { createdAt: '2025-01-07T00:00:00.000Z' }),
      );
      const torque = createTorque(
        { id: lightId },
        { createdAt: '2025-01-08T00:00:00.000Z', note: 'New washers' },
      );
      ({ light, userId: supervisorId } = (await api.supervisor.post('/actions', torque)).data);
    });

    it.each([
      ['circuit', () => ({}), 6],
      ['the faults category', () => ({ category: 'faults' }), 4],
      ['the torques category', () => ({ category: 'torques' }), 1],
      ['the inspections category', () => ({ category: 'inspections' }), 1],
      ['person', () => ({ userId: supervisorId }), 2],
      ['an inclusive start', () => ({ from: '2025-01-07T00:00:00.000Z' }), 2],
      ['an exclusive end', () => ({ to: '2025-01-07T00:00:00.000Z' }), 4],
      ['text in a note', () => ({ search: 'WASHER' }), 1],
    ])('is filtered by %s', async (_name, getFilters, expected) => {
      const params = { circuitId: light.circuitId, ...getFilters() };

      const { data } = await api.supervisor.get(`${api.airportPath}/history`, { params });

      expect(data.items).toHaveLength(expected);
      expect(data.totalCount).toBe(expected);
    });

    it("offers the organisation's users as a filter", async () => {
      const { data } = await api.supervisor.get('/users');

      expect(data.items.map((user) => user.displayName)).toEqual([
        'Demo Engineer',
        'Demo Supervisor',
        'Second Engineer',
      ]);
    });

    it('is refused to an engineer', async () => {
      expect((await api.engineer.get(`${api.airportPath}/history`)).status).toBe(403);
    });
  });
}
