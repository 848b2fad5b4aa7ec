/** Lists the keys whose JSON values differ between `before` and `after`. */
function listChangedKeys<Values extends object>(before: Values, after: Values) {
  return (Object.keys(after) as (keyof Values & string)[]).filter(
    (key) => JSON.stringify(before[key]) !== JSON.stringify(after[key]),
  );
}

export function pickKeys<Values extends object>(values: Values, keys: (keyof Values)[]) {
  return Object.fromEntries(keys.map((key) => [key, values[key]])) as Partial<Values>;
}

/** Returns the fields of `after` that differ from `before`. */
export function pickChanges<Values extends object>(before: Values, after: Values) {
  return pickKeys(after, listChangedKeys(before, after));
}

/** Lists the keys whose value in `current` differs from that in any of `earlierVersions`. */
export function listKeysChangedSince<Values extends object>(
  earlierVersions: Values[],
  current: Values,
) {
  return [...new Set(earlierVersions.flatMap((version) => listChangedKeys(version, current)))];
}

/**
 * Merges two edits of `base` field by field. `local` wins in a field that both changed to
 * different values, and `conflictingKeys` lists those fields.
 */
export function mergeChanges<Values extends object>(base: Values, local: Values, remote: Values) {
  const localChanges = pickChanges(base, local);
  const differingKeys = listChangedKeys(local, remote);
  return {
    values: { ...remote, ...localChanges },
    conflictingKeys: listChangedKeys(base, remote).filter(
      (key) => key in localChanges && differingKeys.includes(key),
    ),
  };
}
