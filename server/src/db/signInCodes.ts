import type { Queryable } from './database.ts';

const TRIES_PER_CODE = 5;

interface HashedCode {
  emailHash: string;
  codeHash: string;
}

/** A new code takes the place of the address's last one. */
export async function storeCode(
  db: Queryable,
  { emailHash, codeHash }: HashedCode,
  expiresAt: Date,
): Promise<void> {
  await db.run(
    `INSERT INTO sign_in_code (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0`,
    [emailHash, codeHash, expiresAt],
  );
}

/** Spends one try, and all the rest if the code is right. One statement, so that parallel guesses all count. */
export async function tryCode(
  db: Queryable,
  { emailHash, codeHash }: HashedCode,
  now: Date,
): Promise<boolean> {
  const tried = await db.row<{ right: boolean }>(
    `UPDATE sign_in_code
     SET tries = CASE code_hash WHEN $2 THEN ${TRIES_PER_CODE} ELSE tries + 1 END
     WHERE email_hash = $1 AND tries < ${TRIES_PER_CODE} AND expires_at > $3
     RETURNING code_hash = $2 AS "right"`,
    [emailHash, codeHash, now],
  );
  return tried?.right ?? false;
}

export async function deleteExpiredCodes(
  db: Queryable,
  now: Date,
): Promise<void> {
  await db.run('DELETE FROM sign_in_code WHERE expires_at <= $1', [now]);
}
