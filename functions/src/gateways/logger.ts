/** The part of firebase-functions/logger that handlers use. Never pass it a request, code or contact. */
export interface Logger {
  info(message: string, fields?: object): void;
  error(message: string, cause?: unknown): void;
}
