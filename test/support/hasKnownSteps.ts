import { stopsWheels, type Trail } from '@evenway/core';

/** The expected result of the server's `HAS_KNOWN_STEPS`, derived from a trail's reasons. */
export const hasKnownSteps = ({ fit }: Trail) =>
  fit.reasons.some(
    ({ kind, category }) =>
      kind === 'mappedSteps' || (category && stopsWheels(category)),
  );
