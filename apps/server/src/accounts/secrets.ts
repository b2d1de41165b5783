import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** For random secrets, which need no slow hash. */
export const digest = (secret: string): string => createHash('sha256').update(secret).digest('base64url');

export type ScryptCost = { N: number; r: number; p: number };

/** 32 MiB and three passes: one of the settings that OWASP gives as its minimum. */
export const PASSWORD_COST: ScryptCost = { N: 2 ** 15, r: 8, p: 3 };

// Normalised, because keyboards differ in how they compose accents.
const deriveKey = (password: string, salt: string, cost: ScryptCost): Promise<Buffer> =>
  new Promise((resolve, reject) =>
    scrypt(password.normalize('NFKC'), salt, 32, { ...cost, maxmem: 256 * cost.N * cost.r }, (error, key) =>
      error ? reject(error) : resolve(key),
    ),
  );

/** The hash names its own cost, so the cost can rise without breaking stored passwords. */
export const hashPassword = async (password: string, cost: ScryptCost): Promise<string> => {
  const salt = newSecret();
  const key = await deriveKey(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('base64url')].join('$');
};

export const matchesPassword = async (password: string, hash: string): Promise<boolean> => {
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await deriveKey(password, salt!, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key!, 'base64url'));
};
