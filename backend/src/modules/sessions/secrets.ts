import { hash as digest, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token is long and random, so a fast hash is enough to make a stolen database useless. */
export function hashToken(token: string): string {
  return digest('sha256', token, 'base64url');
}

/** Uses argon2id. Keyboards spell "é" in two ways, so the password is normalised first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function isPasswordRight(password: string, passwordHash: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
