import * as fc from 'fast-check';

import { parseQrPayload, parseSystemUrl } from './qrPayload';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const unicodeText = fc.string({ unit: 'binary', minLength: 1 });
const validPayload = fc.record(
  {
    v: fc.constant(1),
    icao: fc.stringMatching(/^[A-Z]{4}$/),
    name: unicodeText,
    systemUrl: fc.stringMatching(/^https:\/\/[a-z]{1,12}\.example(:8443)?(\/[a-z]{1,8})?$/),
    tenantId: unicodeText,
  },
  { noNullPrototype: true },
);
const fieldName = fc.constantFrom('v', 'icao', 'name', 'systemUrl', 'tenantId');
const urlFragment = fc.constantFrom(
  'a.example',
  'B',
  'ü',
  ':',
  ':443',
  '@',
  '/',
  '\\',
  '..',
  '?',
  '#',
  '%',
  ' ',
  '\0',
);
const urlLikeText = fc
  .tuple(
    fc.constantFrom('https://', 'HTTPS://a.example', 'https:', 'http://', 'javascript:', ''),
    fc.string({ unit: urlFragment }),
  )
  .map((parts) => parts.join(''));

test('every valid payload is read back unchanged', () => {
  fc.assert(
    fc.property(validPayload, (payload) => {
      expect(parseQrPayload(JSON.stringify(payload))).toEqual(payload);
    }),
  );
});

test('arbitrary text or JSON is not an airport code', () => {
  fc.assert(
    fc.property(fc.oneof(unicodeText, fc.json()), (text) => {
      expect(parseQrPayload(text)).toBeNull();
    }),
    { examples: [['\ud800'], ['['.repeat(100_000)]] },
  );
});

test('a truncated payload is not an airport code', () => {
  fc.assert(
    fc.property(validPayload, fc.nat(), (payload, offset) => {
      const text = JSON.stringify(payload);
      expect(parseQrPayload(text.slice(0, offset % text.length))).toBeNull();
    }),
  );
});

test('a field of another JSON type is refused, not coerced', () => {
  fc.assert(
    fc.property(validPayload, fieldName, fc.jsonValue(), (payload, name, value) => {
      fc.pre(typeof value !== typeof payload[name]);
      expect(parseQrPayload(JSON.stringify({ ...payload, [name]: value }))).toBeNull();
    }),
  );
});

describe('an accepted server URL', () => {
  const acceptedUrl = urlLikeText.map(parseSystemUrl).filter((url) => url !== null);

  test('is https, with no user info, query or fragment', () => {
    fc.assert(
      fc.property(acceptedUrl, (url) => {
        expect(url).toMatch(/^https:\/\/[^@/?#]+(\/[^?#]*)?$/);
      }),
    );
  });

  test('has one spelling, so that one server has one session', () => {
    fc.assert(
      fc.property(acceptedUrl, (url) => {
        expect(parseSystemUrl(url)).toBe(url);
      }),
    );
  });
});
