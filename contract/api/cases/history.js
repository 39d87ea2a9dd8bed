import { createTorque } from '../createFixture';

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
      const { light, ...record } = data;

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
}
