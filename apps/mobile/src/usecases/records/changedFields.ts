import isEqual from 'fast-deep-equal';

/** A field that is left out says the same as one that is null, false or empty. */
export const stated = (value: unknown): unknown =>
  value === null || value === false || (Array.isArray(value) && value.length === 0) ? undefined : value;

/** The fields of `after` that say something else than in `before`. */
export const changedFields = <Shape extends object>(before: Partial<Shape>, after: Shape): Partial<Shape> =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => !isEqual(stated(before[field as keyof Shape]), stated(value))),
  ) as Partial<Shape>;
