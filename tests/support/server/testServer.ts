import os from 'node:os';

import { Client, defaults } from 'pg';

// libpq defaults to the account's name; node-postgres reads USER, which a container may not set.
defaults.user = os.userInfo().username;

/** Calls one of the routes in office_routes.py, which act as the office does. */
export async function callOfficeRoute(route: string, body: object = {}) {
  const response = await fetch(`${process.env.TEST_API_URL}/test/${route}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST /test/${route} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Returns the rows of `sql` in the test server's PostgreSQL database. */
export async function queryDatabase(sql: string, params: unknown[] = []) {
  const client = new Client(process.env.TEST_API_DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(sql, params)).rows;
  } finally {
    await client.end();
  }
}
