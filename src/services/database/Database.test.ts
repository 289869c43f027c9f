import { openNodeDatabase } from '../../../tests/support/nodeSqlite';
import { prepareDatabase } from './prepareDatabase';

async function openDatabase() {
  const connection = openNodeDatabase(':memory:');
  const onChange = jest.fn();
  const database = await prepareDatabase(connection, onChange);
  const listKeys = async () => (await database.getAll('SELECT key FROM key_values')).map((row) => row.key);
  return { connection, database, onChange, listKeys };
}

function insertKey(transaction, key) {
  return transaction.run("INSERT INTO key_values VALUES (?, 'null')", [key]);
}

test('a failed transaction rolls back its own rows and not those of an overlapping one', async () => {
  const { database, listKeys } = await openDatabase();

  await Promise.allSettled([
    database.transact((transaction) => insertKey(transaction, 'a').then(() => insertKey(transaction, 'b'))),
    database.transact((transaction) => insertKey(transaction, 'c').then(() => insertKey(transaction, 'a'))),
  ]);

  expect(await listKeys()).toEqual(['a', 'b']);
});

test('a query does not see the rows of a transaction that later rolls back', async () => {
  const { database, listKeys } = await openDatabase();
  let query;

  const transactionResult = database.transact(async (transaction) => {
    await insertKey(transaction, 'a');
    query = listKeys();
    await insertKey(transaction, 'a');
  });

  await expect(transactionResult).rejects.toMatchObject({ message: expect.stringContaining('UNIQUE') });
  expect(await query).toEqual([]);
});

test('a commit that changes rows reports a change', async () => {
  const { database, onChange } = await openDatabase();

  await database.transact((transaction) => insertKey(transaction, 'a'));

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a commit that changes no row reports no change', async () => {
  const { database, onChange } = await openDatabase();

  await database.transact((transaction) => transaction.run('DELETE FROM key_values'));

  expect(onChange).not.toHaveBeenCalled();
});

test('a silent commit reports no change', async () => {
  const { database, onChange } = await openDatabase();

  await database.transact((transaction) => insertKey(transaction, 'a'), { isSilent: true });

  expect(onChange).not.toHaveBeenCalled();
});

test('a rolled back transaction does not run its commit tasks', async () => {
  const { database } = await openDatabase();
  const task = jest.fn();

  const transactionResult = database.transact(async (transaction) => {
    transaction.runAfterCommit(task);
    throw new Error('failure');
  });

  await expect(transactionResult).rejects.toThrow('failure');
  expect(task).not.toHaveBeenCalled();
});

test('preparing a migrated database again keeps its rows', async () => {
  const { connection, database, listKeys } = await openDatabase();
  await database.transact((transaction) => insertKey(transaction, 'a'));

  await prepareDatabase(connection, jest.fn());

  expect(await listKeys()).toEqual(['a']);
});

test('a full database reports storageFull and stays usable', async () => {
  const { connection, database, listKeys } = await openDatabase();
  await connection.execAsync('PRAGMA max_page_count = 1');

  const transactionResult = database.transact((transaction) => insertKey(transaction, 'a'.repeat(100_000)));

  await expect(transactionResult).rejects.toMatchObject({ code: 'storageFull' });
  expect(await listKeys()).toEqual([]);
});
