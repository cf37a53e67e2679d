import { createSqlJsConnection, dumpDatabase } from '../../test/sqlJsConnection';
import { NewerSchemaError, openDatabase } from './database';

const CREATE_NOTES = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept');";
const ADD_TITLE = 'ALTER TABLE notes ADD COLUMN title TEXT;';

describe('openDatabase', () => {
  let connection;
  let database;

  beforeEach(async () => {
    connection = await createSqlJsConnection();
    database = await openDatabase(connection, [CREATE_NOTES]);
  });

  it('applies only the migrations that the database lacks', async () => {
    await openDatabase(connection, [CREATE_NOTES, ADD_TITLE]);

    expect(await dumpDatabase(connection)).toEqual({ notes: [{ body: 'kept', title: null }] });
  });

  it('rolls a failed migration back whole', async () => {
    await expect(
      openDatabase(connection, [CREATE_NOTES, 'DELETE FROM notes; SELECT * FROM missing;']),
    ).rejects.toThrow('missing');

    expect(await dumpDatabase(connection)).toEqual({ notes: [{ body: 'kept' }] });
  });

  it('refuses a database from a later version', async () => {
    await expect(openDatabase(connection, [])).rejects.toThrow(NewerSchemaError);
  });

  it('keeps a failing transaction from rolling back an overlapping one', async () => {
    await Promise.allSettled([
      database.runTransaction((sql) => sql.execAsync("INSERT INTO notes VALUES ('second')")),
      database.runTransaction((sql) => sql.execAsync('DELETE FROM notes; SELECT * FROM missing')),
    ]);

    expect((await dumpDatabase(connection)).notes).toEqual([{ body: 'kept' }, { body: 'second' }]);
  });
});
