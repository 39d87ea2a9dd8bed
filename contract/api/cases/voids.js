import { expectError } from '../expectError';
import { createInspection, createReplace, createTorque, createVoid, storeFault } from '../requests';

export function describeVoids(api) {
  async function storeRecord(body, path = '/actions') {
    return (await api.engineer.post(path, body)).data;
  }
  const postVoid = (record, overrides, client = api.supervisor) =>
    client.post('/record-voids', createVoid(record, overrides));

  describe('a void', () => {
    it('returns the light to its previous torque', async () => {
      const light = api.takeLight();
      await storeRecord(createTorque(light, { torqueNm: 39, createdAt: '2025-01-01T02:00:00.000Z' }));
      const { data } = await postVoid(await storeRecord(createTorque(light)));
      expect(data.light).toMatchObject({ lastTorqueNm: 39, lastTorqueAt: '2025-01-01T02:00:00.000Z' });
    });

    it("restores the register's serial", async () => {
      const light = api.takeLight();
      const { data } = await postVoid(await storeRecord(createReplace(light)));
      expect(data.light).toMatchObject({ serial: light.serial, lastReplacedAt: null });
    });

    it('withdraws an inspection', async () => {
      const inspection = await storeRecord(createInspection(api.takeLight()), '/inspections');
      const { data } = await postVoid(inspection, { recordKind: 'inspection' });
      expect(data.light.lastInspectedAt).toBeNull();
    });

    it("marks the action in its fault's timeline, and changes no status", async () => {
      const fault = await storeFault(api, 'resolved');
      const { data } = await postVoid({ id: fault.events[1].actionId });
      expect(data.fault).toMatchObject({
        status: 'resolved',
        events: [{}, { id: fault.events[1].id, action: { void: { reason: 'Wrong light' } } }],
      });
    });

    it("appears in its record's history category, above the marked original", async () => {
      const light = api.takeLight();
      await postVoid(await storeRecord(createTorque(light)));
      const params = { category: 'torques', circuitId: light.circuitId };
      const { data } = await api.supervisor.get(`${api.airportPath}/history`, { params });
      expect(data.items).toMatchObject([
        { kind: 'record_void', record: { voidedRecord: { torqueNm: 41 } } },
        { kind: 'action', record: { void: { reason: 'Wrong light', userName: 'Demo Supervisor' } } },
      ]);
    });

    it.each([
      ['supervisor_required', 403, {}, 'engineer', 'Only a supervisor can do this.'],
      ['record_not_found', 404, {}, 'outsider', "This record isn't on the server."],
      [
        'record_not_found',
        404,
        { recordKind: 'inspection' },
        'supervisor',
        "This record isn't on the server.",
      ],
      ['reason_required', 422, { reason: ' ' }, 'supervisor', 'Give a reason for voiding this record.'],
    ])('is refused with %s (%i) for %j from the %s', async (code, status, overrides, clientName, message) => {
      const torque = await storeRecord(createTorque(api.takeLight()));
      expectError(await postVoid(torque, overrides, api[clientName]), status, code, message);
    });

    it('is refused for a record that already has one', async () => {
      const torque = await storeRecord(createTorque(api.takeLight()));
      await postVoid(torque);
      expectError(await postVoid(torque), 409, 'already_voided', 'This record has already been voided.');
    });
  });
}
