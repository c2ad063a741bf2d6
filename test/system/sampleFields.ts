/** Lists the [keys, value] of every primitive in the parameters, query and body of sample. */
export function listFields({params, query = {}, body = {}}) {
  const listLeaves = (value, keys) =>
    typeof value === 'object'
      ? Object.entries(value).flatMap(([key, child]) =>
          listLeaves(child, [...keys, key]),
        )
      : [[keys, value]];
  return listLeaves({params, query, body}, []);
}

export function replaceField(container = {}, [key, ...otherKeys], value) {
  const copy = Array.isArray(container) ? [...container] : {...container};
  copy[key] =
    otherKeys.length > 0
      ? replaceField(container[key], otherKeys, value)
      : value;
  return copy;
}
