import { parseJson } from '@domain/parseJson';

import { runStorageOperation } from './runStorageOperation';

const ARCHIVE_DIRECTORY = 'archive';

function accessFile(fileName, operation) {
  const path = `${ARCHIVE_DIRECTORY}/${fileName}`;
  return runStorageOperation(`access ${path}`, () => operation(path));
}

/** Stores each group of synced records as a file whose name says enough to select it without reading it. */
export function createArchiveRepository({ files }) {
  /** @returns {Promise<{fileName: string, syncTime: number, icao: string, datasetId: string}[]>} */
  async function listGroups() {
    const fileNames = await runStorageOperation('list the archive', () =>
      files.listDirectory(ARCHIVE_DIRECTORY),
    );
    return fileNames.map((fileName) => {
      const [syncTime, icao, datasetId] = fileName.split('_');
      return { fileName, syncTime: Number(syncTime), icao, datasetId };
    });
  }

  function writeGroup(records, { syncTime, datasetId }) {
    const [{ icao, id }] = records;
    const fileName = encodeURIComponent(`${syncTime}_${icao}_${datasetId}_${id}.json`);
    return accessFile(fileName, (path) => files.writeText(path, JSON.stringify(records)));
  }

  return {
    listGroups,
    writeGroup,
    readGroup: async ({ fileName }) =>
      parseJson(await accessFile(fileName, (path) => files.readText(path))) ?? [],
    removeGroup: ({ fileName }) => accessFile(fileName, (path) => files.deletePath(path)),
  };
}
