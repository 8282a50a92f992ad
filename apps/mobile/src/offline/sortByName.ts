const collator = new Intl.Collator(undefined, { numeric: true });

export function sortByName<Entity extends { id: string; name: string }>(entities: Entity[]): Entity[] {
  return [...entities].sort(
    (first, second) => collator.compare(first.name, second.name) || collator.compare(first.id, second.id),
  );
}
