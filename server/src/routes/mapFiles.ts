import { Router } from 'express';
import type { AppContext } from '../context.ts';

export function mapFilesRouter(_context: AppContext): Router {
  return Router();
}
