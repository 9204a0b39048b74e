import { Router } from 'express';
import type { AppContext } from '../context.ts';

export function sharePageRouter(_context: AppContext): Router {
  return Router();
}
