function splitName(displayName: string): string[] {
  return displayName.normalize('NFC').trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitName(displayName)[0] ?? '';
}

/** Returns the first name and last initial ("Daniel O."), which is all that other members may see. */
export function getPublicName(displayName: string): string {
  const [firstName = '', ...otherNames] = splitName(displayName);
  const [lastInitial] = otherNames.at(-1) ?? '';
  return lastInitial ? `${firstName} ${lastInitial.toUpperCase()}.` : firstName;
}
