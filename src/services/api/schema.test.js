import { spawnSync } from 'node:child_process';

test('schema.d.ts is up to date with server/openapi.json (regenerate with `make -C server openapi`)', () => {
  const { status, stderr } = spawnSync(
    'npx openapi-typescript server/openapi.json --output src/services/api/schema.d.ts --check',
    { shell: true, encoding: 'utf8' },
  );

  expect({ status, stderr }).toEqual({ status: 0, stderr: expect.any(String) });
});
