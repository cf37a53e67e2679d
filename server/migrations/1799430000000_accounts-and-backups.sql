-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  trial_ends_at timestamptz(3)
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  attempt_count integer NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_account_id_index ON sessions (account_id);

CREATE TABLE backups (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  format_version integer NOT NULL,
  -- Not jsonb, which rejects \u0000 in a village name.
  summary json NOT NULL,
  size_bytes integer NOT NULL,
  gzipped_body bytea NOT NULL,
  PRIMARY KEY (account_id, id)
);
-- The value is already compressed, so PostgreSQL must not try again.
ALTER TABLE backups ALTER COLUMN gzipped_body SET STORAGE EXTERNAL;

-- rate-limiter-flexible inserts by column position.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, backups, sessions, sign_in_codes, accounts;
