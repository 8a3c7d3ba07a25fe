import { Router } from 'express';
import type { ServerContext } from '../context';

export function createSharingRouter(_context: ServerContext): Router {
  return Router();
}
