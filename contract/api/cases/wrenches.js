import { expectError } from '../expectError';
import { createReplace, createTorque } from '../requests';

export function describeWrenches(api) {
  const postTorque = (fields) => api.engineer.post('/actions', createTorque(api.takeLight(), fields));

  describe("an action's wrench", () => {
    it('is stored, and an expired calibration leaves the torque complete', async () => {
      const { data } = await postTorque({ wrenchId: ' TW-07 ', wrenchCalibrationDueDate: '2024-12-31' });

      expect(data).toMatchObject({
        wrenchId: 'TW-07',
        wrenchCalibrationDueDate: '2024-12-31',
        complete: true,
      });
    });

    it('finds its torques in the history', async () => {
      const { data } = await postTorque({ wrenchId: 'TW-99' });

      const history = await api.supervisor.get(`${api.airportPath}/history`, { params: { search: 'tw-99' } });

      expect(history.data.items).toMatchObject([{ id: data.id }]);
    });

    it('has a calendar date, not a timestamp, as its calibration due date', async () => {
      const response = await postTorque({ wrenchCalibrationDueDate: '2024-12-31T23:00:00.000Z' });

      expectError(response, 422, 'invalid_request', "The calibration due date isn't valid.");
    });

    it('is refused on a replacement', async () => {
      const response = await api.engineer.post(
        '/actions',
        createReplace(api.takeLight(), { wrenchId: 'TW-07' }),
      );

      expect(response.data.code).toBe('invalid_request');
    });
  });
}
