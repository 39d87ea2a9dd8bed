import { parseQrPayload } from './qrPayload';

const PAYLOAD = { v: 1, icao: 'LSZH', name: 'Zürich', systemUrl: 'https://agl.example', tenantId: 't_123' };

function formatPayload(overrides) {
  return JSON.stringify({ ...PAYLOAD, ...overrides });
}

describe('parseQrPayload', () => {
  it.each([
    ['no deviation', formatPayload()],
    ['surrounding white space', `\n ${formatPayload()} `],
    ['typographic quotes', formatPayload().replace(/"([^"]*)"/g, '“$1”')],
    ['a lower-case ICAO code', formatPayload({ icao: 'lszh' })],
    ['another spelling of the URL', formatPayload({ systemUrl: 'HTTPS://AGL.example:443/' })],
    ['an unknown field', formatPayload({ region: 'EU' })],
  ])('reads a payload with %s', (_name, text) => {
    expect(parseQrPayload(text)).toEqual(PAYLOAD);
  });

  it('keeps typographic quotes that belong to the name', () => {
    expect(parseQrPayload(formatPayload({ name: 'Roma “Fiumicino”' })).name).toBe('Roma “Fiumicino”');
  });

  it.each([
    { v: 2 },
    { v: '1' },
    { icao: 'LSZ' },
    { icao: 'LSZHX' },
    { icao: 'LS2H' },
    { name: '' },
    { tenantId: undefined },
    { tenantId: 123 },
    { systemUrl: 'http://agl.example' },
    { systemUrl: 'agl.example' },
    { systemUrl: 'https://' },
    { systemUrl: 'https://agl.example@other.example' },
  ])('rejects a payload with %p', (overrides) => {
    expect(parseQrPayload(formatPayload(overrides))).toBeNull();
  });

  it.each(['', 'null', '42', '[]', '{"v":1', 'https://agl.example'])('rejects the text %p', (text) => {
    expect(parseQrPayload(text)).toBeNull();
  });
});
