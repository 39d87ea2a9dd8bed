import { expectError } from '../expectError';
import { createInspection, createReplace, createRequest, createTorque } from '../requests';

const EARLIER = '2024-01-01T00:00:00.000Z';

export function describeLightRecords(api) {
  describe('a replace', () => {
    it("sets the light's serial and warns that its torque predates the unit", async () => {
      const light = api.takeLight();
      await api.engineer.post('/actions', createTorque(light, { createdAt: EARLIER }));

      const { data } = await api.engineer.post('/actions', createReplace(light));

      expect(data.light).toMatchObject({
        serial: 'VX-204631',
        lastReplacedAt: '2025-01-06T02:14:00.000Z',
        torqueWarning: 'unit_replaced',
      });
    });

    it('is accepted again after a lost reply, though the serial now matches', async () => {
      const request = createReplace(api.takeLight());
      await api.engineer.post('/actions', request);

      expect((await api.engineer.post('/actions', request)).status).toBe(200);
    });

    it('is refused with the current serial in another letter case', async () => {
      const light = api.takeLight();

      const response = await api.engineer.post(
        '/actions',
        createReplace(light, { newSerial: light.serial.toLowerCase() }),
      );

      expectError(
        response,
        422,
        'serial_unchanged',
        'The new serial number must be different from the current one.',
      );
    });

    it("is compared with the device's previous serial when that is sent", async () => {
      const light = api.takeLight();
      const request = createReplace(light, { newSerial: light.serial, previousSerial: 'VX-1' });

      expect((await api.engineer.post('/actions', request)).status).toBe(201);
    });

    it('is refused without a serial', async () => {
      const response = await api.engineer.post(
        '/actions',
        createReplace(api.takeLight(), { newSerial: null }),
      );

      expectError(response, 422, 'serial_required', "Enter the new unit's serial number.");
    });
  });

  describe('a repair', () => {
    it('is refused without a note', async () => {
      const response = await api.engineer.post(
        '/actions',
        createRequest({ lightId: api.takeLight().id, type: 'repair', note: ' ' }),
      );

      expectError(response, 422, 'note_required', 'A repair needs a note saying what was done.');
    });
  });

  describe('an inspection', () => {
    it('is stored late without moving the last inspection back', async () => {
      const light = api.takeLight();
      await api.engineer.post('/inspections', createInspection(light));
      const request = createInspection(light, { createdAt: EARLIER });

      expect(await api.engineer.post('/inspections', request)).toMatchObject({
        status: 201,
        data: { ...request, light: { lastInspectedAt: '2025-01-06T02:14:00.000Z' } },
      });
    });
  });

  describe('a torque exemption', () => {
    const postExemption = (client, light, torqueNever) =>
      client.post(`/lights/${light.id}/torque-exemptions`, createRequest({ torqueNever, note: 'Bonded' }));

    it('is set and lifted by a supervisor', async () => {
      const light = api.takeLight();

      expect((await postExemption(api.supervisor, light, true)).data.light.torqueNever).toBe(true);
      expect((await postExemption(api.supervisor, light, false)).data.light.torqueNever).toBe(false);
    });

    it('is refused to an engineer', async () => {
      expectError(
        await postExemption(api.engineer, api.takeLight(), true),
        403,
        'supervisor_required',
        'Only a supervisor can do this.',
      );
    });
  });
}
