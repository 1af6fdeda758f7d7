export type Print = (text: string) => void;

/** Marks the lines of the Functions emulator's output that `npm run dev` shows. */
export const FAKE_OUTPUT_PREFIX = '[sunup] ';

export function printToTerminal(text: string): void {
  console.log(text.replace(/^/gm, FAKE_OUTPUT_PREFIX));
}
