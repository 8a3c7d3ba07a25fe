import { Router } from 'express';
import type { ServerContext } from '../context';

export function createCommunityRouter(_context: ServerContext): Router {
  return Router();
}
