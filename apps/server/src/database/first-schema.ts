import type { Context } from '../context.ts';

/** Names are written bare below and quoted here, since PostgreSQL would fold their case. */
function quoteNames(statement: string): string {
  return statement.replace(/\b[a-z]+[A-Z]\w*/g, '"$&"');
}

const TABLES = [
  `server (name text primary key, value text not null)`,
  `signInFailures (key text primary key, count integer not null, firstAtMs bigint not null)`,
  `organisations (
    id text primary key, name text not null, timeZone text not null, demo integer not null,
    rosterVersion text not null, usesPay integer not null)`,
  `users (
    orgId text not null, id text not null, email text not null unique, name text not null,
    role text not null, permissions text not null, locale text not null,
    passwordHash text not null, disabled integer not null,
    primary key (orgId, id))`,
  `sessions (
    orgId text not null, id text not null, userId text not null, kind text not null, deviceId text,
    generation integer not null, lastHeardAtMs bigint not null, ended integer not null,
    primary key (orgId, id))`,
  `teams (
    orgId text not null, id text not null, name text not null, nameKey text not null,
    primary key (orgId, id), unique (orgId, nameKey))`,
  `workers (
    orgId text not null, id text not null, workerNumber text not null, numberKey text not null,
    tagCode text not null, tagKey text not null, name text not null, teamId text,
    active integer not null, spare integer not null, mergedInto text,
    primary key (orgId, id), unique (orgId, numberKey), unique (orgId, tagKey))`,
  `blocks (
    orgId text not null, id text not null, name text not null, nameKey text not null,
    crop text not null, cultivar text, hectares double precision, puc text,
    primary key (orgId, id), unique (orgId, nameKey))`,
  `instructions (
    orgId text not null, id text not null, date text not null, blockId text not null,
    blockName text not null, crop text not null, targetGrams integer not null,
    workdayStart text not null, workdayEnd text not null, breakStart text, breakEnd text,
    hourlyCents integer, perKgCents integer, paidRevision integer, binCapacityGrams integer not null,
    tareGrams integer not null, status text not null, recovered integer not null,
    revision integer not null, detailsVersion text not null,
    primary key (orgId, id))`,
  `checkouts (
    orgId text not null, id text not null, instructionId text not null, supervisorId text not null,
    deviceId text not null, binLetter text not null, checkedOutAtMs bigint not null,
    handedInAtMs bigint, unverified integer not null, proof text,
    primary key (orgId, id))`,
  `bags (
    orgId text not null, id text not null, instructionId text not null, checkoutId text,
    supervisorId text not null, workerId text not null, binId text not null,
    weightGrams integer not null, tareGrams integer not null, scaleName text, source text not null,
    identifiedBy text not null, recordedAtMs bigint not null, receivedAtMs bigint not null,
    lat double precision, lon double precision, accuracyM double precision, replaces text,
    status text not null, reason text, deleted integer not null, voidWish text,
    revision integer not null,
    primary key (orgId, id))`,
  `conflicts (
    orgId text not null, id text not null, instructionId text not null, checkoutId text not null,
    bagId text not null, json text not null, receivedAtMs bigint not null, decided integer not null,
    primary key (orgId, id))`,
  `audit (
    orgId text not null, id text not null, atMs bigint not null, userId text not null,
    action text not null, reason text not null, instructionId text, subject text not null,
    bagIds text not null, grams bigint not null,
    primary key (orgId, id))`,
  `monthSums (
    orgId text not null, month text not null, kind text not null, stamp text not null,
    json text not null,
    primary key (orgId, month, kind))`,
  `minimumWages (
    orgId text not null, fromDate text not null, hourlyCents integer not null,
    primary key (orgId, fromDate))`,
  `payPeriods (
    orgId text not null, fromDate text not null, toDate text not null, closedAtMs bigint not null,
    closedBy text not null,
    primary key (orgId, fromDate))`,
];

/** Read by instruction or by date, so SQLite keeps them in the order of their keys. */
const CLUSTERED_TABLES = [
  `instructionTeams (
    orgId text not null, instructionId text not null, id text not null, name text not null,
    primary key (orgId, instructionId, id))`,
  `members (
    orgId text not null, instructionId text not null, workerId text not null, teamId text not null,
    primary key (orgId, instructionId, workerId))`,
  `revisions (
    orgId text not null, instructionId text not null, revision integer not null,
    token text not null,
    primary key (orgId, instructionId, revision))`,
  `bins (
    orgId text not null, instructionId text not null, id text not null, binNumber text not null,
    numberKey text not null, capacityGrams integer not null, status text not null,
    openedBy text not null, openedAtMs bigint not null, closedAtMs bigint, revision integer not null,
    primary key (orgId, instructionId, id))`,
  `totals (
    orgId text not null, instructionId text not null, kind text not null, subjectId text not null,
    bags integer not null, grams bigint not null, teamId text,
    primary key (orgId, instructionId, kind, subjectId))`,
  `marks (
    orgId text not null, instructionId text not null, id text not null, checkoutId text,
    markedBy text not null, workerId text, present integer not null, startTime text, endTime text,
    markedAtMs bigint not null, status text not null, revision integer not null,
    primary key (orgId, instructionId, id))`,
  `payLines (
    orgId text not null, sheetDate text not null, date text not null, workerId text not null,
    workerNumber text not null, name text not null, minutes integer not null,
    overtimeMinutes integer not null, sundayMinutes integer not null, grams bigint not null,
    earnedCents bigint not null, bonusCents bigint not null, topUpCents bigint not null,
    working text not null,
    primary key (orgId, sheetDate, date, workerId))`,
];

const INDEXES = [
  `sessionsOfUser on sessions (orgId, userId)`,
  `instructionsOfDate on instructions (orgId, date)`,
  `checkoutsOfInstruction on checkouts (orgId, instructionId)`,
  `checkoutsStillOpen on checkouts (orgId, supervisorId) where handedInAtMs is null`,
  `binsOfNumber on bins (orgId, numberKey)`,
  `bagsInFeed on bags (orgId, instructionId, revision)`,
  `bagsThatReplace on bags (orgId, replaces) where replaces is not null`,
  `bagsOfOffice on bags (orgId, instructionId, checkoutId) where checkoutId is null`,
  `bagsForReview on bags (orgId, receivedAtMs)
    where deleted = 0 and (status = 'held' or voidWish = 'open')`,
  `marksInFeed on marks (orgId, instructionId, revision)`,
  `marksForReview on marks (orgId, instructionId) where status = 'held'`,
  `adjustmentsOfDate on payLines (orgId, date) where sheetDate <> date`,
  `auditInOrder on audit (orgId, atMs)`,
];

const REFUSAL = `'The audit trail cannot be edited.'`;
const AUDIT_GUARDS = {
  sqlite: ['update', 'delete'].map(
    (event) =>
      `create trigger audit_no_${event} before ${event} on audit
        begin select raise(abort, ${REFUSAL}); end`,
  ),
  postgres: [
    `create function audit_guard() returns trigger language plpgsql
      as $$ begin raise exception ${REFUSAL}; end $$`,
    `create trigger audit_guard before update or delete or truncate on audit
      execute function audit_guard()`,
  ],
};

/** The statements of format version 1. */
export function firstSchema(dialect: Context['dialect']): string[] {
  const clustering = dialect === 'sqlite' ? ' without rowid' : '';
  return [
    ...TABLES.map((table) => `create table ${table}`),
    ...CLUSTERED_TABLES.map((table) => `create table ${table}${clustering}`),
    ...INDEXES.map((index) => `create index ${index}`),
    ...AUDIT_GUARDS[dialect],
  ].map(quoteNames);
}
