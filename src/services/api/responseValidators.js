export function hasItems({ data }) {
  return Array.isArray(data?.items);
}

export function createStatusValidator(expectedStatus) {
  return ({ status }) => status === expectedStatus;
}

export function createIdValidator(expectedId) {
  return ({ data }) => data?.id === expectedId;
}
