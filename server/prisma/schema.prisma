// Mirrors the SQL files in migrations/. test/database.test.ts fails when the two differ.

generator client {
  provider            = "prisma-client"
  output              = "../src/generated/prisma"
  importFileExtension = "js"
}

datasource db {
  provider = "postgresql"
}

model Account {
  id          String    @id @default(uuid()) @db.Uuid
  email       String    @unique
  createdAt   DateTime  @map("created_at") @db.Timestamptz(3)
  trialEndsAt DateTime? @map("trial_ends_at") @db.Timestamptz(3)
  sessions    Session[]
  backups     Backup[]

  @@map("accounts")
}

model SignInCode {
  email        String   @id
  codeHash     Bytes    @map("code_hash")
  expiresAt    DateTime @map("expires_at") @db.Timestamptz(3)
  attemptCount Int      @map("attempt_count")

  @@map("sign_in_codes")
}

model Session {
  tokenHash String   @id @map("token_hash")
  accountId String   @map("account_id") @db.Uuid
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)
  account   Account  @relation(fields: [accountId], references: [id], onDelete: Cascade)

  @@map("sessions")
}

model Backup {
  accountId     String   @map("account_id") @db.Uuid
  id            String
  createdAt     DateTime @map("created_at") @db.Timestamptz(3)
  formatVersion Int      @map("format_version")
  summary       Json     @db.Json
  sizeBytes     Int      @map("size_bytes")
  gzippedBody   Bytes    @map("gzipped_body")
  account       Account  @relation(fields: [accountId], references: [id], onDelete: Cascade)

  @@id([accountId, id])
  @@map("backups")
}

/// Written by rate-limiter-flexible. `expire` is in epoch milliseconds.
model RateLimit {
  key    String  @id @db.VarChar(255)
  points Int     @default(0)
  expire BigInt?

  @@map("rate_limits")
}
