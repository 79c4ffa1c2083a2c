/** Returns `[{key, items}]` in order of first appearance: the shape of QueryList's sections. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, { key, items: [] });
    groups.get(key).items.push(item);
  }
  return [...groups.values()];
}

/** Returns the properties of `values` that differ from those of `previousValues`. */
export function pickChangedValues(values, previousValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== previousValues[name]),
  );
}
