import type { TFunction } from 'i18next';
import type { CallFailure } from '../ports/backend.ts';

export function describeFailure(t: TFunction, failure: CallFailure): string {
  if (failure.kind === 'unreachable') {
    return t('common.unreachable');
  }
  return failure.message || t('common.serverTrouble');
}
