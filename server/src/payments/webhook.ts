import type { Request } from 'express';
import { forbidden, invalid, notFound } from '../platform/errors';
import type { Services } from '../platform/services';
import { applyReport } from './reports';

function parseEvent(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw invalid('The event is not valid JSON');
  }
}

/** Answers only after the commit, so that Square sends again whatever we failed to store. */
export async function receiveWebhook(services: Services, request: Request): Promise<{ ok: true }> {
  const { payments } = services;
  if (!payments) throw notFound('Route');
  const body: Buffer = request.body ?? Buffer.alloc(0);
  if (!payments.isSigned(body, request.get('x-square-hmacsha256-signature') ?? ''))
    throw forbidden("The signature is not Square's");
  const report = payments.readEvent(parseEvent(body));
  if (report) await applyReport(services, report);
  return { ok: true };
}
