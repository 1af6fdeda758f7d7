export type Print = (text: string) => void;

export function printToTerminal(text: string): void {
  console.log(text.replace(/^/gm, '[sunup] '));
}
