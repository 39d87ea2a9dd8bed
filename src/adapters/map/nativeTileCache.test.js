import { OfflineManager, TransformRequestManager } from '@maplibre/maplibre-react-native';

import { nativeTileCache } from './nativeTileCache';

jest.mock('@maplibre/maplibre-react-native', () => {
  const createMocks = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));
  return {
    OfflineManager: createMocks('getPacks', 'createPack', 'deletePack', 'addListener', 'removeListener'),
    TransformRequestManager: createMocks('addHeader', 'clearHeaders'),
  };
});

const REQUEST = { id: 'a1', version: 'v2', bounds: [8, 50, 9, 51], styleUrl: 'https://a.example/style' };

function addNativePack(version) {
  const status = async () => ({ state: 'inactive', percentage: 40 });
  const pack = {
    id: 'native-1',
    metadata: { id: 'a1', version },
    status,
    pause: jest.fn(),
    resume: jest.fn(),
  };
  OfflineManager.getPacks.mockResolvedValue([pack]);
  return pack;
}

beforeEach(() => {
  jest.resetAllMocks();
  OfflineManager.getPacks.mockResolvedValue([]);
});

test.each([
  ['https://lights.example/airports/a1/tiles/1/2/3', true],
  ['https://lightsXexample/airports/a1/tiles/1/2/3', false],
  ['https://lights.example.other.example/airports/a1/', false],
  ['https://other.example/?next=https://lights.example/airports/a1/', false],
])('the token header matches %s: %s', (url, expected) => {
  nativeTileCache.setTokens({ 'https://lights.example/airports/a1/': 'token' });

  const [[{ match }]] = TransformRequestManager.addHeader.mock.calls;
  expect(new RegExp(match).test(url)).toBe(expected);
});

test('reports progress, an interruption, and the completion that follows it', async () => {
  const onProgress = jest.fn();
  await nativeTileCache.downloadPack(REQUEST, onProgress);
  const [[, emitStatus, emitError]] = OfflineManager.createPack.mock.calls;

  emitStatus({}, { state: 'active', percentage: NaN });
  emitStatus({}, { state: 'active', percentage: 40 });
  emitError({}, { message: 'timeout' });
  emitStatus({}, { state: 'complete', percentage: 100 });

  expect(onProgress.mock.calls.flat()).toEqual([
    { status: 'downloading', percentage: 0 },
    { status: 'downloading', percentage: 40 },
    { status: 'interrupted', percentage: 40 },
    { status: 'complete', percentage: 100 },
  ]);
});

test('reports a pack that an earlier launch left unfinished as interrupted', async () => {
  addNativePack('v2');

  expect(await nativeTileCache.getPack('a1')).toEqual({
    version: 'v2',
    status: 'interrupted',
    percentage: 40,
  });
});

test('resumes a pack of the same version', async () => {
  const pack = addNativePack('v2');

  await nativeTileCache.downloadPack(REQUEST, jest.fn());

  expect(pack.resume).toHaveBeenCalledTimes(1);
  expect(OfflineManager.createPack).not.toHaveBeenCalled();
});

test('replaces a pack of another version', async () => {
  addNativePack('v1');

  await nativeTileCache.downloadPack(REQUEST, jest.fn());

  expect(OfflineManager.deletePack).toHaveBeenCalledWith('native-1');
  expect(OfflineManager.createPack.mock.calls[0][0]).toMatchObject({
    mapStyle: 'https://a.example/style',
    bounds: [8, 50, 9, 51],
    metadata: { id: 'a1', version: 'v2' },
  });
});
