const AFTER_SCROLLING_MS = 100;

const indices = new WeakMap<Element, number>();
const timers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

const putInOrder = (list: Element): void => {
  const held = [...list.children];
  const rows = [...held].sort((a, b) => (indices.get(a) ?? 0) - (indices.get(b) ?? 0));
  if (rows.every((row, place) => row === held[place])) return;
  // A row that is moved loses the focus, so the others move around it.
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  list.prepend(...rows.slice(0, Math.max(0, focused)));
  list.append(...rows.slice(focused + 1));
};

/** A recycled row moves on the screen but not in the document, whose order Tab and screen readers follow. */
export const keepReadingOrder = (row: unknown, index: number): void => {
  if (!(row instanceof Element) || !row.parentElement) return;
  const list = row.parentElement;
  indices.set(row, index);
  clearTimeout(timers.get(list));
  timers.set(
    list,
    setTimeout(() => putInOrder(list), AFTER_SCROLLING_MS),
  );
};
