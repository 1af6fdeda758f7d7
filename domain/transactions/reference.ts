/** Returns the short reference that a member quotes to support: the first 8 digits of the UUID `id`. */
export function formatReference(id: string): string {
  return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}
