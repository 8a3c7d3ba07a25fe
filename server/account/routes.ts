import { Router } from 'express';
import type { ServerContext } from '../context';

export function createAccountRouter(_context: ServerContext): Router {
  return Router();
}
