import { randomUUID } from 'node:crypto';

import { createJpegBytes } from '@dev/fakes/createJpegBytes';

import { expectError } from '../expectError';
import { createInspection } from '../requests';

export function describePhotos(api) {
  describe('a photo', () => {
    let key;
    let bytes;

    function uploadPhoto(client, content, photoKey = key) {
      const formData = new FormData();
      formData.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
      return client.put(`/photos/${photoKey}`, formData);
    }

    beforeEach(async () => {
      key = randomUUID();
      bytes = createJpegBytes();
      await api.engineer.post('/inspections', createInspection(api.takeLight(), { photoKeys: [key] }));
    });

    it('is acknowledged with its key and size, also when repeated', async () => {
      await uploadPhoto(api.engineer, bytes);

      expect(await uploadPhoto(api.engineer, bytes)).toMatchObject({
        status: 200,
        data: { key, size: bytes.length },
      });
    });

    it('reaches a colleague unchanged', async () => {
      await uploadPhoto(api.engineer, bytes);

      const { data } = await api.supervisor.get(`/photos/${key}`, { responseType: 'arraybuffer' });

      expect([...new Uint8Array(data)]).toEqual([...bytes]);
    });

    it('is hidden from another organisation', async () => {
      await uploadPhoto(api.engineer, bytes);

      expect((await api.outsider.get(`/photos/${key}`)).status).toBe(404);
    });

    it('is never overwritten', async () => {
      await uploadPhoto(api.engineer, bytes);

      const response = await uploadPhoto(api.engineer, createJpegBytes());

      expectError(
        response,
        409,
        'photo_conflict',
        "A different photo was already uploaded in its place, and can't be changed.",
      );
    });

    it('is refused when cut short, and accepted in full afterwards', async () => {
      const response = await uploadPhoto(api.engineer, bytes.slice(0, 100));

      expectError(response, 422, 'invalid_photo', "This photo is incomplete or isn't a JPEG.");
      expect((await uploadPhoto(api.engineer, bytes)).status).toBe(200);
    });

    it('is refused at 2 MB', async () => {
      const response = await uploadPhoto(api.engineer, new Uint8Array(2 * 1024 * 1024));

      expect(response).toMatchObject({ status: 413, data: { code: 'photo_too_large' } });
    });

    it("is refused from anyone but its record's author", async () => {
      expectError(
        await uploadPhoto(api.supervisor, bytes),
        403,
        'not_photo_author',
        'Only the person who made the record can upload its photos.',
      );
    });

    it('is refused before its record', async () => {
      expectError(
        await uploadPhoto(api.engineer, bytes, randomUUID()),
        404,
        'photo_not_found',
        "This photo doesn't belong to any record on the server.",
      );
    });

    it("cannot be named by another author's record", async () => {
      const response = await api.supervisor.post(
        '/inspections',
        createInspection(api.takeLight(), { photoKeys: [key] }),
      );

      expectError(response, 409, 'photo_conflict', 'One of these photos belongs to another record.');
    });
  });
}
