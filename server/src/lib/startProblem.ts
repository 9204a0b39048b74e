/** Something that the operator has to put right. Its message is one line that says how. */
export class StartProblem extends Error {
  constructor(message: string) {
    super(message.replace(/\s+/g, ' '));
  }
}
