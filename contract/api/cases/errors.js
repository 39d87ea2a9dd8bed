import { expectError } from '../expectError';
import { createTorque } from '../requests';

export function describeErrors(api) {
  describe('a refusal', () => {
    it.each([null, 'not-a-token'])('is 401 for the token %p', async (token) => {
      const response = await api.createClient(token).get('/airports');

      expectError(response, 401, 'unauthenticated', 'Your session has expired. Sign in again.');
    });

    it.each(['', '/plan', '/lights', '/faults', '/map-style', '/tiles/0/0/0'])(
      "is 404 for another organisation's /airports/{id}%s",
      async (suffix) => {
        const response = await api.outsider.get(api.airportPath + suffix);

        expectError(
          response,
          404,
          'airport_not_found',
          "This airport isn't registered for your organisation.",
        );
      },
    );

    it.each([
      ['an action on', (light) => api.outsider.post('/actions', createTorque(light))],
      ['the history of', (light) => api.outsider.get(`/lights/${light.id}/history`)],
    ])("is 404 for %s another organisation's light", async (_name, sendRequest) => {
      const response = await sendRequest(api.takeLight());

      expectError(response, 404, 'light_not_found', "This light isn't in your organisation's register.");
    });

    it('is 404 for an unknown route', async () => {
      const response = await api.engineer.get('/unknown');

      expectError(
        response,
        404,
        'route_not_found',
        "The server doesn't support this request. It may need updating.",
      );
    });

    it.each([
      [{ unknownField: 1 }, "The server couldn't read this request. It or the app may need updating."],
      [{ createdAt: 1736129640000 }, "The device's date isn't valid."],
      [{ boltsChecked: 0 }, "The number of bolts isn't valid."],
    ])('is 422 for a record with %p', async (overrides, message) => {
      const response = await api.engineer.post('/actions', createTorque(api.takeLight(), overrides));

      expectError(response, 422, 'invalid_request', message);
    });

    it.each([0, 500.1])('is 422 for a torque of %d', async (torqueNm) => {
      const response = await api.engineer.post('/actions', createTorque(api.takeLight(), { torqueNm }));

      expectError(
        response,
        422,
        'invalid_torque',
        'The torque must be greater than 0 and no more than 500 N·m.',
      );
    });
  });
}
