/** Sets one entry of the dictionary `field` in a store's state. An undefined `value` removes the entry. */
export function setStoreEntry(store, field, key, value) {
  const dictionary = store.getState()[field];
  if (dictionary[key] === value) return;
  const updatedDictionary = { ...dictionary, [key]: value };
  if (value === undefined) delete updatedDictionary[key];
  store.setState({ [field]: updatedDictionary });
}
