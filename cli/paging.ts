/** Follows `nextCursor` from the first page to the last. */
export async function fetchPages<Cursor, Page extends { nextCursor: Cursor | null }>(
  fetchPage: (cursor: Cursor | null) => Promise<Page>,
): Promise<[Page, ...Page[]]> {
  let page = await fetchPage(null);
  const pages: [Page, ...Page[]] = [page];
  while (page.nextCursor !== null) {
    page = await fetchPage(page.nextCursor);
    pages.push(page);
  }
  return pages;
}
