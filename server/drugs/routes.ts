import { Router } from 'express';
import type { ServerContext } from '../context';

export function createDrugRouter(_context: ServerContext): Router {
  return Router();
}
