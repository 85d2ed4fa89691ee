export function findById(records, id) {
  return records.find((record) => record.id === id);
}

/** Returns `records` with `changes` merged into the record `id`. Other records keep identity. */
export function updateById(records, id, changes) {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function removeById(records, id) {
  return records.filter((record) => record.id !== id);
}
