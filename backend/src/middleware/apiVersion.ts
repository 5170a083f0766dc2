import { API_VERSION_HEADER, MIN_API_VERSION } from '@aile-panosu/core';
import type { RequestHandler } from 'express';
import { HttpError } from '../utils/httpError';

/** A caller that names no version, such as a script, is always served. */
export function requireSupportedVersion(version: unknown): void {
  if (parseInt(String(version), 10) < MIN_API_VERSION) throw new HttpError('app_outdated');
}

export const checkApiVersion: RequestHandler = (request, response, next) => {
  response.setHeader('Min-Api-Version', MIN_API_VERSION);
  requireSupportedVersion(request.get(API_VERSION_HEADER));
  next();
};
