/** Stores each entity under a key of its own, so that a failed write cannot damage another entity. */
export function createEntityRepository({ storage, keyPrefix }) {
  async function readEntities() {
    const entities = await storage.readValues(await storage.listKeys(keyPrefix));
    return entities.filter((entity) => entity !== null);
  }

  function writeEntity(entity) {
    return storage.writeEssentialValue(keyPrefix + entity.id, entity);
  }

  function removeEntities(ids) {
    return storage.removeKeys(ids.map((id) => keyPrefix + id));
  }

  return { readEntities, writeEntity, removeEntities };
}
