export type DisjointSets<Item> = { join: (a: Item, b: Item) => void; rootOf: (item: Item) => Item };

export const createDisjointSets = <Item>(): DisjointSets<Item> => {
  const parents = new Map<Item, Item>();
  const rootOf = (item: Item): Item => {
    let root = item;
    while (parents.has(root)) root = parents.get(root)!;
    for (let each = item, next; each !== root; each = next) {
      next = parents.get(each)!;
      parents.set(each, root);
    }
    return root;
  };
  return {
    rootOf,
    join: (a, b) => {
      if (rootOf(a) !== rootOf(b)) parents.set(rootOf(b), rootOf(a));
    },
  };
};
