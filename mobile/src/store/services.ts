import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import type { Accounts } from '../offline/account.ts';
import type { Shelf } from '../offline/shelf.ts';
import type { Device } from '../ports/device.ts';
import type { RootState } from './rootReducer.ts';

/** Sagas find these in their context, and thunks in their third argument. */
export interface Services {
  device: Device;
  i18n: i18n;
  accounts: Accounts;
  /** Holds what belongs to the phone and to no user. */
  settings: Shelf;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
