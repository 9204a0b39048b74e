import { createDatabase } from '../dev/database.ts';
import { exitOnSetupProblem } from '../dev/setupProblem.ts';
import { findChromium } from './e2e/support/chromium.ts';

// Reports a missing prerequisite once, instead of once per failing test.
try {
  const database = await createDatabase();
  await database.drop();
  findChromium();
} catch (error) {
  exitOnSetupProblem(error);
}
