import { randomUUID } from 'node:crypto';

import { createRound } from '../requests';

export function describeRounds(api) {
  const postRound = (round, client = api.engineer) => client.post('/inspection-rounds', round);

  async function getPage(path, params) {
    return (await api.supervisor.get(`${api.airportPath}/${path}`, { params })).data;
  }

  describe('an inspection round', () => {
    it('is stored as sent, even with a fault that the server lacks', async () => {
      const round = createRound(api.airport, { faultIds: [randomUUID()] });

      const { status, data } = await postRound(round);

      expect(status).toBe(201);
      expect(data).toMatchObject({ ...round, userName: 'Demo Engineer', light: null, fault: null });
    });

    it('can be repeated, but not changed', async () => {
      const round = createRound(api.airport);
      const { data } = await postRound(round);

      expect(await postRound(round)).toMatchObject({ status: 200, data });
      expect((await postRound({ ...round, note: 'Edited' })).data.code).toBe('record_conflict');
    });

    it.each([
      ['no coverage', []],
      ['an unknown coverage field', [{ lightCount: 1, label: 'Approach' }]],
    ])('is refused with %s', async (_description, coverage) => {
      expect((await postRound(createRound(api.airport, { coverage }))).data.code).toBe('invalid_request');
    });

    it("is refused for another organisation's airport", async () => {
      expect((await postRound(createRound(api.airport), api.outsider)).data.code).toBe('airport_not_found');
    });

    it('is in a first download only if recent, and in a later one whatever its date', async () => {
      const recentRound = createRound(api.airport, { createdAt: new Date().toISOString() });
      const lateRound = createRound(api.airport);
      await postRound(createRound(api.airport));
      await postRound(recentRound);

      const firstPage = await getPage('inspection-rounds');
      await postRound(lateRound);
      const laterPage = await getPage('inspection-rounds', { since: firstPage.cursor });

      expect(firstPage.items).toMatchObject([recentRound]);
      expect(laterPage.items).toMatchObject([lateRound]);
    });

    it("is among the history's inspections, without a light or a circuit", async () => {
      const round = createRound(api.airport, { note: 'Fog on the approach' });
      await postRound(round);

      expect((await getPage('history', { category: 'inspections', search: 'fog on' })).items).toMatchObject([
        { kind: 'inspection_round', lightId: null, lightCode: null, record: round },
      ]);
      expect((await getPage('history', { circuitId: 'C-1', search: 'fog on' })).items).toEqual([]);
    });
  });
}
