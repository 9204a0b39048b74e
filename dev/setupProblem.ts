/** Something that the developer has to put right. Its message is one line that says how. */
export class SetupProblem extends Error {
  constructor(message: string) {
    super(message);
    this.stack = message;
  }
}
