import { randomUUID } from 'node:crypto';

import pg from 'pg';

export const runSql = async (url: string, sql: string): Promise<void> => {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
};

/** A new, empty database beside the one at `adminUrl`. */
export const createScratchPostgres = async (adminUrl: string): Promise<{ url: string; drop: () => Promise<void> }> => {
  const name = `timetable_test_${randomUUID().replaceAll('-', '')}`;
  await runSql(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runSql(adminUrl, `drop database ${name} with (force)`) };
};
