import { Router } from 'express';
import type { ServerContext } from '../context';

export function createArchiveRouter(_context: ServerContext): Router {
  return Router();
}
