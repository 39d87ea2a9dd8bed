const { randomBytes } = require('node:crypto');
const { Client, escapeIdentifier } = require('pg');

const { SetupError } = require('./SetupError');

const DEFAULT_DATABASE_URL = 'postgresql://flarepath:flarepath@127.0.0.1:5432/flarepath';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 5000;

// PostgreSQL error codes (SQLSTATE).
const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

function getDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl, statement) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((cause) => {
      throw new SetupError(
        `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" ` +
          `(${cause.message || cause.code}): start it and create the role as in README.md, or set DATABASE_URL.`,
        { cause },
      );
    });
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl, statement) {
  return runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), statement);
}

async function createDatabase(databaseUrl) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  try {
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  } catch (cause) {
    if (cause.code !== INSUFFICIENT_PRIVILEGE) throw cause;
    throw new SetupError(
      `Cannot create database "${databaseName}": the role in DATABASE_URL needs CREATEDB.`,
      {
        cause,
      },
    );
  }
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.cause?.code !== INVALID_CATALOG_NAME) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates an empty database with a random name on the PostgreSQL server that `DATABASE_URL` names. */
async function createTemporaryDatabase() {
  const databaseName = `flarepath_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabase(url);
  return { url, drop: () => runMaintenanceStatement(url, `DROP DATABASE ${databaseName} WITH (FORCE)`) };
}

module.exports = { createDatabaseIfMissing, createTemporaryDatabase, getDatabaseUrl };
