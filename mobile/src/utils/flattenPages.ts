import type { Page } from '@rackmates/core/models/pages';

export function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}
