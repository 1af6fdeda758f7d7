/** No field accepts these. */
const invalidValues = {
  hugeString: 'x'.repeat(100_000),
  unsafeInteger: 2 ** 53,
  nestedArray: [[]],
};

/** Some fields accept these, and the others must refuse them with a code. */
const edgeValues = {
  missing: undefined,
  null: null,
  object: { toString: 1 },
  negative: -1,
  fraction: 1.5,
  empty: '',
  slashes: 'a/b/../c',
  dots: '..',
  reservedId: '__proto__',
  nullCharacter: 'abcdefghij\u0000',
  unpairedSurrogate: 'abcdefghij\uD83D',
  longMultibyteId: '€'.repeat(128),
  lastDate: '2099-12-31',
};

/** Returns `value` and everything inside it, each with its path. */
function listNodes(value, path = []) {
  const children = value !== null && typeof value === 'object' ? Object.entries(value) : [];
  return [{ path, value }, ...children.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], remainingPath, replacement);
  return copy;
}

/**
 * Replaces each part of a valid request with each bad value, and describes every case whose outcome
 * is wrong. `getOutcome(request)` returns `ok`, an error code, or a text that starts with `internal`.
 */
export async function listMishandledInputs(prepareRequest, getOutcome) {
  const failures = [];
  let request = await prepareRequest();

  for (const { path, value } of listNodes(request)) {
    const wrongType = typeof value === 'string' ? 5 : '5';
    for (const [name, badValue] of Object.entries({ wrongType, ...invalidValues, ...edgeValues })) {
      const outcome = await getOutcome(replaceAtPath(request, path, badValue));
      const isHandled =
        name in edgeValues ? !outcome.startsWith('internal') : outcome === 'invalid_request';
      if (!isHandled) failures.push(`${path.join('.') || 'request'} = ${name}: ${outcome}`);
      if (outcome === 'ok') request = await prepareRequest();
    }
  }
  return failures;
}
