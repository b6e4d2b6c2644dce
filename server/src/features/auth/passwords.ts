import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { ApiError } from '../../platform/api-error';

// Common in Brazil or among riders, and absent from the English list.
const LOCAL_COMMON_PASSWORDS = [
  'senha123',
  'senha1234',
  'minhasenha',
  'mudar123',
  'brasil123',
  'kitesurf',
  'wingfoil',
];
const COMMON_PASSWORDS = new Set([...dictionary['passwords-common'], ...LOCAL_COMMON_PASSWORDS]);

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB, 2 passes. */
export async function hashNewPassword(password: string): Promise<string> {
  if (COMMON_PASSWORDS.has(password.toLowerCase()) || new Set(password).size === 1) {
    throw new ApiError('password_too_common', 'password is among the most common ones');
  }
  // Keyboards differ in whether they compose accents.
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a `passwordHash` as with one, so timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hash(password);
  return false;
}
