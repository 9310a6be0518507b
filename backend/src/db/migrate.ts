import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { HostError } from '../errors';
import { MIGRATIONS_FOLDER } from '../paths';
import { onlyRow, type Database } from './database';
import { errorCodeOf } from './errors';

const INSUFFICIENT_PRIVILEGE = '42501';

async function requireUnicode(database: Database): Promise<void> {
  const { rows } = await database.execute<{ server_encoding: string }>(sql`show server_encoding`);
  if (onlyRow(rows).server_encoding !== 'UTF8') {
    throw new HostError(
      'The database at DATABASE_URL must use UTF-8: make it with createdb -T template0 -E UTF8 -l C.UTF-8.',
    );
  }
}

export async function migrateDatabase(database: Database): Promise<void> {
  const options = { migrationsFolder: MIGRATIONS_FOLDER };
  await requireUnicode(database);
  await migrate(database, options).catch((error: unknown) => {
    if (errorCodeOf(error) !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new HostError(
      'The role in DATABASE_URL may not create tables: make it the owner of the database.',
    );
  });

  const appliedCount = await database.$count(sql`drizzle.__drizzle_migrations`);
  if (appliedCount > readMigrationFiles(options).length) {
    throw new HostError(
      'The database at DATABASE_URL is from a newer Porchlight: upgrade this server to open it.',
    );
  }
}
