/** Splits `items` before each item for which `isGroupStart` holds. No group is empty. */
export function splitIntoGroups<Item>(
  items: Item[],
  isGroupStart: (item: Item, previous: Item) => boolean,
): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && !isGroupStart(item, previous)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
