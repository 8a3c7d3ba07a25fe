import { Router } from 'express';
import type { ServerContext } from '../context';

export function createAdminRouter(_context: ServerContext): Router {
  return Router();
}
