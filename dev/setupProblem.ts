/** Something that the developer has to put right. Its message is one line that says how. */
export class SetupProblem extends Error {
  constructor(message: string) {
    super(message);
    this.stack = message;
  }
}

/** Ends a command with the problem's one line. Any other error keeps its stack trace. */
export function exitOnSetupProblem(error: unknown): never {
  if (!(error instanceof SetupProblem)) {
    throw error;
  }
  console.error(error.message);
  process.exit(1);
}
