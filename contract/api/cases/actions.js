import { randomUUID } from 'node:crypto';

import { createTorque } from '../requests';

export function describeActions(api) {
  const postTorque = (light, overrides, config) =>
    api.engineer.post('/actions', createTorque(light, overrides), config);

  describe('POST /actions', () => {
    it("stores a torque in range under the token's user and updates the light", async () => {
      const request = createTorque(api.takeLight(), { note: 'Łódź <b>' });

      expect(await api.engineer.post('/actions', request)).toMatchObject({
        status: 201,
        data: {
          ...request,
          complete: true,
          userName: 'Demo Engineer',
          occurredAt: '2025-01-06T02:14:00.000Z',
          isFutureDated: false,
          light: { lastTorqueAt: '2025-01-06T02:14:00.000Z', lastTorqueNm: 41, torqueWarning: null },
        },
      });
    });

    it('stores a torque out of range as incomplete and keeps the last torque', async () => {
      const light = api.takeLight();
      await postTorque(light);

      const { data } = await postTorque(light, { torqueNm: 50, createdAt: '2025-01-07T00:00:00.000Z' });

      expect(data).toMatchObject({
        complete: false,
        light: {
          lastTorqueNm: 41,
          lastTorqueAttemptAt: '2025-01-07T00:00:00.000Z',
          torqueWarning: 'out_of_range',
        },
      });
    });

    it('warns of unchecked bolts on a complete retorque', async () => {
      const { data } = await postTorque(api.takeLight(), { type: 'retorque', boltsChecked: 5 });

      expect(data).toMatchObject({ complete: true, light: { torqueWarning: 'bolts_unchecked' } });
    });

    it('keeps the newest torque when an older one arrives late', async () => {
      const light = api.takeLight();
      await postTorque(light);

      const response = await postTorque(light, { torqueNm: 38, createdAt: '1980-01-01T00:00:00.000Z' });

      expect(response).toMatchObject({ status: 201, data: { light: { lastTorqueNm: 41 } } });
    });

    it('marks a future stamp and orders it by the time of receipt', async () => {
      const { data } = await postTorque(api.takeLight(), { createdAt: '2099-01-01T00:00:00.000Z' });

      expect(data).toMatchObject({
        createdAt: '2099-01-01T00:00:00.000Z',
        isFutureDated: true,
        occurredAt: data.receivedAt,
        light: { lastTorqueAt: data.receivedAt },
      });
    });

    it('corrects a future stamp by the skew in X-Device-Time', async () => {
      const headers = { 'X-Device-Time': '2099-01-01T01:00:00.000Z' };

      const { data } = await postTorque(
        api.takeLight(),
        { createdAt: '2099-01-01T00:00:00.000Z' },
        { headers },
      );

      expect(Date.parse(data.receivedAt) - Date.parse(data.occurredAt)).toBe(3_600_000);
    });

    it('ignores a skew that would make the record over 7 days old', async () => {
      const headers = { 'X-Device-Time': '2099-01-09T00:00:00.000Z' };

      const { data } = await postTorque(
        api.takeLight(),
        { createdAt: '2099-01-01T00:00:00.000Z' },
        { headers },
      );

      expect(data.occurredAt).toBe(data.receivedAt);
    });
  });

  describe('a repeated record id', () => {
    let request;
    let firstReply;

    beforeEach(async () => {
      request = createTorque(api.takeLight());
      firstReply = (await api.engineer.post('/actions', request)).data;
    });

    it('returns the stored record with 200', async () => {
      expect(await api.engineer.post('/actions', request)).toMatchObject({ status: 200, data: firstReply });
    });

    it('returns the stored record with 409 when its author changed the content', async () => {
      expect(await api.engineer.post('/actions', { ...request, torqueNm: 42 })).toMatchObject({
        status: 409,
        data: {
          code: 'record_conflict',
          message: "This record was already uploaded with different values, and can't be changed.",
          record: firstReply,
        },
      });
    });

    it('is checked before the content is validated', async () => {
      expect((await api.engineer.post('/actions', { ...request, boltsChecked: 0 })).status).toBe(409);
    });

    it('is 409 without the stored record for another user', async () => {
      const response = await api.supervisor.post('/actions', request);

      expect(response.status).toBe(409);
      expect(response.data).not.toHaveProperty('record');
    });
  });

  describe('POST /actions/batch', () => {
    it('answers each item as the single route would', async () => {
      const accepted = createTorque(api.takeLight());
      const invalid = createTorque(api.takeLight(), { torqueNm: 0 });
      const unknownLight = createTorque({ id: randomUUID() });

      const { data } = await api.engineer.post('/actions/batch', {
        items: [invalid, accepted, unknownLight, accepted],
      });

      expect(data.items).toMatchObject([
        { id: invalid.id, status: 422, record: null, error: { code: 'invalid_torque' } },
        { id: accepted.id, status: 201, record: { light: { lastTorqueNm: 41 } }, error: null },
        { id: unknownLight.id, status: 404, record: null, error: { code: 'light_not_found' } },
        { id: accepted.id, status: 200, record: { id: accepted.id }, error: null },
      ]);
    });

    it('refuses more than 500 items', async () => {
      const items = Array(501).fill(createTorque(api.takeLight()));

      expect((await api.engineer.post('/actions/batch', { items })).status).toBe(422);
    });
  });
}
