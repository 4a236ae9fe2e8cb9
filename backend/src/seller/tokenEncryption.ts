import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { UserContext } from '../dependencies';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

/** Returns IV, ciphertext and tag. The uid is authenticated, so a copy is useless to another user. */
export function encryptToken({ configuration, uid }: UserContext, token: string): Buffer {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, configuration.tokenEncryptionKey, iv).setAAD(
    Buffer.from(uid),
  );
  return Buffer.concat([iv, cipher.update(token), cipher.final(), cipher.getAuthTag()]);
}

export function decryptToken({ configuration, uid }: UserContext, encryptedToken: Buffer): string {
  const iv = encryptedToken.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, configuration.tokenEncryptionKey, iv, {
    authTagLength: AUTH_TAG_LENGTH,
  })
    .setAAD(Buffer.from(uid))
    .setAuthTag(encryptedToken.subarray(-AUTH_TAG_LENGTH));
  const ciphertext = encryptedToken.subarray(IV_LENGTH, -AUTH_TAG_LENGTH);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
