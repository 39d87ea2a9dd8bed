/** Creates the interface of `nativeTileCache` in memory. A download advances only through `emitProgress`. */
export function createFakeTileCache() {
  const packsById = new Map();
  let tokensByUrlPrefix = {};

  function emitProgress(id, progress) {
    const pack = packsById.get(id);
    Object.assign(pack, progress);
    pack.onProgress(progress);
  }

  return {
    setTokens(tokens) {
      tokensByUrlPrefix = tokens;
    },
    async getPack(id) {
      if (!packsById.has(id)) return null;
      const { version, status, percentage } = packsById.get(id);
      return { version, status: status === 'complete' ? status : 'interrupted', percentage };
    },
    async downloadPack({ id, version }, onProgress) {
      packsById.set(id, { version, onProgress });
      emitProgress(id, { status: 'downloading', percentage: 0 });
    },
    async deletePack(id) {
      packsById.delete(id);
    },
    emitProgress,
    getTokens: () => tokensByUrlPrefix,
  };
}
