import { create as createAxios } from 'axios';

export const ENGINEER = { email: 'engineer@northmoor.example', displayName: 'Demo Engineer' };
export const SUPERVISOR = {
  email: 'supervisor@northmoor.example',
  displayName: 'Demo Supervisor',
  isSupervisor: true,
};
/** Reserved for the sign-in cases, because code requests are limited per address. */
export const SIGNED_OUT_USER = { email: 'second@northmoor.example', displayName: 'Second Engineer' };
const OUTSIDER = { email: 'engineer@southmoor.example', displayName: 'Other Engineer' };

function createRegister(lightCount) {
  return Array.from({ length: lightCount }, (_, index) => ({
    code: `L-${index + 1}`,
    lat: 53,
    lon: -2 + index / 10_000,
    serial: `SN-${index + 1}`,
    installDate: '2020-05-01',
    circuitId: `C-${index + 1}`,
    requiredTorqueNm: 40,
    boltCount: 6,
  }));
}

const ORGANIZATIONS = [
  {
    name: 'Northmoor Airports',
    tenantId: 't_north',
    users: [ENGINEER, SUPERVISOR, SIGNED_OUT_USER],
    airport: { icao: 'EGXX', name: 'Northmoor International' },
    lights: createRegister(200),
  },
  {
    name: 'Southmoor Airports',
    tenantId: 't_south',
    users: [OUTSIDER],
    airport: { icao: 'EGXS', name: 'Southmoor' },
    lights: createRegister(1),
  },
];

/**
 * Seeds `backend`, and returns an HTTP client for each user. The clients resolve for every status.
 * @param {import('./backends').Backend} backend
 */
export async function createFixture(backend) {
  function createClient(token) {
    return createAxios({
      baseURL: backend.url,
      adapter: backend.transport.httpAdapter,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      proxy: false,
      validateStatus: null,
    });
  }
  const anonymous = createClient(null);

  async function requestCode({ email }) {
    await anonymous.post('/auth/start', { email });
    return backend.takeSignInCode(email);
  }

  async function createToken({ email }) {
    const { data } = await anonymous.post('/auth/verify', { email, code: await requestCode({ email }) });
    return data.token;
  }

  await Promise.all(ORGANIZATIONS.map(backend.seedOrganization));
  const tokens = { engineer: await createToken(ENGINEER), outsider: await createToken(OUTSIDER) };
  const engineer = createClient(tokens.engineer);
  const [airport] = (await engineer.get('/airports')).data.items;
  const airportPath = `/airports/${airport.id}`;
  const unusedLights = (await engineer.get(`${airportPath}/lights`)).data.items;

  return {
    tokens,
    anonymous,
    engineer,
    supervisor: createClient(await createToken(SUPERVISOR)),
    outsider: createClient(tokens.outsider),
    airport,
    airportPath,
    createClient,
    createToken,
    requestCode,
    /** Returns a light that no other case has written to. */
    takeLight: () => unusedLights.pop(),
  };
}
