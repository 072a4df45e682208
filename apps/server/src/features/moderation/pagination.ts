export const PAGE_SIZE = 30;

/** `items` is the result of a query limited to PAGE_SIZE + 1. The cursor is the id of the page's last item. */
export function splitPage<Item extends { id: string }>(items: Item[]): { page: Item[]; nextCursor: string | null } {
  const page = items.slice(0, PAGE_SIZE);
  return { page, nextCursor: items.length > PAGE_SIZE ? (page.at(-1)?.id ?? null) : null };
}
