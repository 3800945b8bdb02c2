/**
 * Leaves the database no page to grow into. A row that fitted its old page
 * would still be saved, so a trigger makes every change need a new page, as
 * the journal does on a phone. SQLite itself then reports the full disk.
 */
export async function fillDisk({ sql }) {
  const triggers = ['crews', 'resources', 'days'].flatMap(table =>
    ['insert', 'update', 'delete'].map(change => [table, change]),
  );
  await sql('VACUUM');
  await sql('CREATE TABLE ballast (filler BLOB)');
  for (const [table, change] of triggers) {
    await sql(
      `CREATE TEMP TRIGGER ${table}_${change} AFTER ${change} ON main.${table} BEGIN INSERT INTO ballast VALUES (zeroblob(5000000)); END`,
    );
  }
  await sql('PRAGMA max_page_count = 1');

  return async function freeSpace() {
    await sql('PRAGMA max_page_count = 1000000');
    for (const [table, change] of triggers) {
      await sql(`DROP TRIGGER ${table}_${change}`);
    }
    await sql('DROP TABLE ballast');
  };
}
