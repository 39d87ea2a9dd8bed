export function describeAirports(api) {
  describe('airports', () => {
    it('are found by ICAO code and tenant', async () => {
      const { data } = await api.engineer.get('/airports?icao=EGXX&tenantId=t_north');

      expect(data.items).toEqual([
        {
          id: expect.any(String),
          icao: 'EGXX',
          name: 'Northmoor International',
          tenantId: 't_north',
          timeZone: 'Europe/London',
          lightCount: 200,
          inspectionIntervalDays: 30,
          planUpdatedAt: null,
          imagery: null,
          runwayOperations: {},
        },
      ]);
    });

    it.each(['icao=EGXS&tenantId=t_south', 'icao=EGXX&tenantId=t_south', 'icao=EGXS&tenantId=t_north'])(
      "are not found outside the caller's organisation: %s",
      async (query) => {
        expect((await api.engineer.get(`/airports?${query}`)).data).toEqual({ items: [] });
      },
    );

    it('are returned by id', async () => {
      expect((await api.engineer.get(api.airportPath)).data).toMatchObject({ icao: 'EGXX', lightCount: 200 });
    });

    it('have an empty map style until imagery is imported', async () => {
      const { data } = await api.engineer.get(`${api.airportPath}/map-style`);

      expect(data).toEqual({ version: 8, sources: {}, layers: [] });
    });

    it('answer a missing tile with no content', async () => {
      expect((await api.engineer.get(`${api.airportPath}/tiles/0/0/0`)).status).toBe(204);
    });

    it('have an empty plan until one is imported', async () => {
      const { data } = await api.engineer.get(`${api.airportPath}/plan`);

      expect(data).toEqual({ type: 'FeatureCollection', features: [] });
    });
  });
}
