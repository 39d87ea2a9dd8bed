import { Buffer } from 'node:buffer';

import { AUDIT_PACK_MIME_TYPES } from '@services/api/reports';

import { requireAirport } from './airports';
import { requireSupervisor } from './auth';
import { RequestError } from '../errors';

const FILE_SIGNATURES = { pdf: '%PDF-1.4', xlsx: 'PK\x03\x04' };

function isInScope(light, { surfaceDesignator, circuitId }) {
  const lightDirections = light.surfaceDesignator?.split('/') ?? [];
  const isOnSurface =
    !surfaceDesignator || surfaceDesignator.split('/').some((name) => lightDirections.includes(name));
  return isOnSurface && (!circuitId || light.circuitId === circuitId);
}

/** Applies the real route's refusals. The file holds only its format's signature. */
export function getAuditPack(context, airportId) {
  requireAirport(context, airportId);
  requireSupervisor(context);
  const { from, to, format } = context.query;
  if (from > to) throw new RequestError('invalid_date_range', `from=${from} is after to=${to}.`);
  const lights = [...context.database.lights.values()];
  if (!lights.some((light) => light.airportId === airportId && isInScope(light, context.query))) {
    throw new RequestError('empty_scope', 'No light matches the scope.');
  }
  const headers = { 'content-type': AUDIT_PACK_MIME_TYPES[format] };
  return { status: 200, body: Buffer.from(FILE_SIGNATURES[format]), headers };
}
