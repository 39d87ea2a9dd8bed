import { createAction, createActionBatch } from './routes/actions';
import { getAirport, listAirports } from './routes/airports';
import { getAuditPack } from './routes/auditPack';
import {
  authenticateToken,
  getCurrentUser,
  listUsers,
  revokeSession,
  startSignIn,
  verifySignIn,
} from './routes/auth';
import { RequestError, catchRequestError } from './errors';
import { closeFault, getFaultFeed, reopenFault, reportFault } from './routes/faults';
import { getAirportHistory, getLightHistory } from './routes/history';
import { createInspection } from './routes/inspections';
import { getLightFeed } from './routes/lights';
import { getMapStyle, getPlan, getTile } from './routes/maps';
import { downloadPhoto, uploadPhoto } from './routes/photos';
import { createInspectionRound, getRoundFeed } from './routes/rounds';
import { createTorqueExemption } from './routes/torqueExemptions';
import { createRecordVoid } from './routes/voids';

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
  defineRoute('GET /users', listUsers),
  defineRoute('GET /airports', listAirports),
  defineRoute('GET /airports/{id}', getAirport),
  defineRoute('GET /airports/{id}/plan', getPlan),
  defineRoute('GET /airports/{id}/lights', getLightFeed),
  defineRoute('GET /airports/{id}/faults', getFaultFeed),
  defineRoute('GET /airports/{id}/inspection-rounds', getRoundFeed),
  defineRoute('GET /airports/{id}/history', getAirportHistory),
  defineRoute('GET /airports/{id}/audit-pack', getAuditPack),
  defineRoute('GET /airports/{id}/map-style', getMapStyle),
  defineRoute('GET /airports/{id}/tiles/{z}/{x}/{y}', getTile),
  defineRoute('POST /lights/{id}/torque-exemptions', createTorqueExemption),
  defineRoute('GET /lights/{id}/history', getLightHistory),
  defineRoute('POST /actions', createAction),
  defineRoute('POST /actions/batch', createActionBatch),
  defineRoute('POST /inspections', createInspection),
  defineRoute('POST /inspection-rounds', createInspectionRound),
  defineRoute('POST /faults', reportFault),
  defineRoute('POST /faults/{id}/close', closeFault),
  defineRoute('POST /faults/{id}/reopen', reopenFault),
  defineRoute('POST /record-voids', createRecordVoid),
  defineRoute('PUT /photos/{key}', uploadPhoto),
  defineRoute('GET /photos/{key}', downloadPhoto),
];

/**
 * @param {import('./transport/createHttpAdapter').Request} request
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
