import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose an accented letter.
const normalized = (password: string) => password.normalize('NFKC');

/** Argon2id at the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(normalized(password));

/** Takes as long without an account as with one, so that timing gives no address away. */
export async function isPassword(password: string, passwordHash: string | undefined) {
  if (passwordHash) return verify(passwordHash, normalized(password));
  await hashPassword(password);
  return false;
}
