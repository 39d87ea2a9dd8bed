import { randomInt, randomUUID } from 'node:crypto';

import { object, string } from 'yup';

import { RequestError, parseBody } from '../errors';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_WRONG_ATTEMPTS = 5;

const startSchema = object({ email: string().trim().lowercase().required().email() });
const verifySchema = startSchema.shape({ code: string().trim().required() });

/** Returns the user whose session is `token`. */
export function authenticateToken(database, token) {
  const user = database.usersByToken.get(token);
  if (!user) throw new RequestError('unauthenticated', 'The bearer token is missing, unknown or revoked.');
  return user;
}

export function requireSupervisor({ user }) {
  if (!user.isSupervisor)
    throw new RequestError('supervisor_required', `User id=${user.id} is not a supervisor.`);
}

export function listUsers(context) {
  requireSupervisor(context);
  const items = [...context.database.usersByEmail.values()]
    .filter(({ orgId }) => orgId === context.user.orgId)
    .map(({ id, displayName }) => ({ id, displayName }))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
  return { status: 200, body: { items } };
}

export function startSignIn({ database, body }) {
  const { email } = parseBody(startSchema, body);
  if (database.usersByEmail.has(email)) {
    database.signInCodesByEmail.set(email, {
      code: String(randomInt(1_000_000)).padStart(6, '0'),
      expiryTime: Date.now() + CODE_LIFETIME_MS,
      attemptCount: 0,
    });
  }
  return { status: 202, body: { expiresInSeconds: CODE_LIFETIME_MS / 1000 } };
}

function consumeSignInCode(database, { email, code }) {
  const issued = database.signInCodesByEmail.get(email);
  if (!issued || issued.expiryTime <= Date.now()) {
    throw new RequestError('invalid_code', '`email` has no unused, unexpired code.', {
      message: 'That code has expired or was already used. Ask for a new one.',
    });
  }
  if (issued.attemptCount >= MAX_WRONG_ATTEMPTS) {
    throw new RequestError('invalid_code', `The code had ${MAX_WRONG_ATTEMPTS} wrong attempts.`, {
      message: 'That code no longer works after too many wrong tries. Ask for a new one.',
    });
  }
  issued.attemptCount += 1;
  if (issued.code !== code) throw new RequestError('invalid_code', '`code` does not match the issued code.');
  database.signInCodesByEmail.delete(email);
}

export function verifySignIn({ database, body }) {
  const credentials = parseBody(verifySchema, body);
  consumeSignInCode(database, credentials);
  const user = database.usersByEmail.get(credentials.email);
  const token = randomUUID();
  database.usersByToken.set(token, user);
  return { status: 200, body: { token, user } };
}

export function getCurrentUser({ user }) {
  return { status: 200, body: user };
}

export function revokeSession({ database, token }) {
  database.usersByToken.delete(token);
  return { status: 204 };
}
