const ACCOUNT_COLUMNS = `id, server_updated_at AS "serverUpdatedAt", record_count AS "recordCount"`

export const FIND_ACCOUNTS_SQL = `
  SELECT key_hash AS "keyHash", ${ACCOUNT_COLUMNS}
  FROM sync_account WHERE key_hash = ANY($1)`

// DO NOTHING would return no row to the second of two concurrent requests.
export const CREATE_ACCOUNT_SQL = `
  INSERT INTO sync_account (id, key_hash, server_updated_at, record_count)
  VALUES (gen_random_uuid(), $1, 'epoch', 0)
  ON CONFLICT (key_hash) DO UPDATE SET key_hash = excluded.key_hash
  RETURNING ${ACCOUNT_COLUMNS}`

// NO KEY lets the foreign key check of a starting upload proceed during a push.
export const LOCK_ACCOUNT_SQL = `
  SELECT ${ACCOUNT_COLUMNS} FROM sync_account WHERE id = $1 FOR NO KEY UPDATE`

export const UPDATE_ACCOUNT_SQL = `
  UPDATE sync_account SET server_updated_at = $2, record_count = $3 WHERE id = $1`
