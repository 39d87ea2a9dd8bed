/** Stores each entity under a key of its own, so that a failed write cannot damage another entity. */
export function createEntityRepository({ storage, keyPrefix }) {
  /** An entity that cannot be read is counted, and stays in storage. */
  async function readEntities() {
    const values = await storage.readValues(await storage.listKeys(keyPrefix));
    const entities = values.filter((value) => value !== null);
    return { entities, unreadableCount: values.length - entities.length };
  }

  function readEntity(id) {
    return storage.readValue(keyPrefix + id);
  }

  function writeEntity(entity) {
    return storage.writeEssentialValue(keyPrefix + entity.id, entity);
  }

  function removeEntities(ids) {
    return storage.removeKeys(ids.map((id) => keyPrefix + id));
  }

  return { readEntity, readEntities, writeEntity, removeEntities };
}
