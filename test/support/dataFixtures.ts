import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  runMigrationJob,
  SECOND_PASS_DELAY_MINUTES,
} from '../../functions/src/migrations/migrationJob';
import type { Migration } from '../../functions/src/migrations/migrations';
import { writeRawDocuments, type RawDocument } from './rawDocuments';
import { createTestServer, type TestServer } from './testServer';

/** A test server that holds the committed export of data format `version`. */
export async function createFixtureServer(version: number): Promise<TestServer> {
  const fixturePath = path.join(__dirname, '..', 'fixtures', `dataFormat${version}.jsonl`);
  const lines = readFileSync(fixturePath, 'utf8').trim().split('\n');
  const server = createTestServer();
  await writeRawDocuments(
    server.projectId,
    lines.map((line) => JSON.parse(line) as RawDocument),
  );
  return server;
}

export function runMigrations(
  server: TestServer,
  migrations: Migration[],
  signal = new AbortController().signal,
): Promise<void> {
  return runMigrationJob(server.dependencies, migrations, signal);
}

/** Runs both passes, then restores the clock. */
export async function completeMigrations(server: TestServer, migrations: Migration[]) {
  const startTime = server.clock.getCurrentTime();
  await runMigrations(server, migrations);
  server.clock.advanceSeconds(SECOND_PASS_DELAY_MINUTES * 60);
  await runMigrations(server, migrations);
  server.clock.setTime(startTime);
}
