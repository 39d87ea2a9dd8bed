import { createAction, createActionBatch } from './actions';
import { getAirport, getPlan, listAirports } from './airports';
import { authenticateToken, getCurrentUser, revokeSession, startSignIn, verifySignIn } from './auth';
import { RequestError, catchRequestError } from './errors';
import { getLightHistory } from './history';
import { getLightFeed } from './lights';

/** `handle` receives the request context, then the value of each `{parameter}` in `template`. */
function defineRoute(template, handle, { isPublic = false } = {}) {
  return { pattern: new RegExp(`^${template.replace(/{\w+}/g, '([^/]+)')}$`), handle, isPublic };
}

const ROUTES = [
  defineRoute('GET /health', () => ({ status: 200, body: { status: 'ok' } }), { isPublic: true }),
  defineRoute('POST /auth/start', startSignIn, { isPublic: true }),
  defineRoute('POST /auth/verify', verifySignIn, { isPublic: true }),
  defineRoute('GET /auth/me', getCurrentUser),
  defineRoute('POST /auth/sign-out', revokeSession),
  defineRoute('GET /airports', listAirports),
  defineRoute('GET /airports/{id}', getAirport),
  defineRoute('GET /airports/{id}/plan', getPlan),
  defineRoute('GET /airports/{id}/lights', getLightFeed),
  defineRoute('GET /lights/{id}/history', getLightHistory),
  defineRoute('POST /actions', createAction),
  defineRoute('POST /actions/batch', createActionBatch),
];

/**
 * @param {import('./createHttpAdapter').Request} request
 * @returns {{status: number, body?: object}}
 */
export function handleRequest(database, request) {
  return catchRequestError(() => {
    const requestLine = `${request.method} ${request.path}`;
    const route = ROUTES.find(({ pattern }) => pattern.test(requestLine));
    if (!route) throw new RequestError('route_not_found', `No route matches ${requestLine}.`);
    const user = route.isPublic ? null : authenticateToken(database, request.token);
    return route.handle({ ...request, database, user }, ...requestLine.match(route.pattern).slice(1));
  });
}
