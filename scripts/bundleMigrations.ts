import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const SOURCE = 'drizzle';
const TARGET = 'src/shared/infrastructure/database/migrations.generated.json';

// Drizzle's schema has no way to ask for STRICT.
const strict = (statement: string) =>
  statement.replace(/^(CREATE TABLE[^]*\));$/, '$1 STRICT;');

// One statement a string, because the phone's binding runs only a string's first.
const steps = readdirSync(SOURCE)
  .filter(name => name.endsWith('.sql'))
  .sort()
  .map(name =>
    readFileSync(`${SOURCE}/${name}`, 'utf8')
      .split('--> statement-breakpoint')
      .map(statement => strict(statement.trim())),
  );

writeFileSync(TARGET, `${JSON.stringify(steps, null, 2)}\n`);
