import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PhoneState {
  online: boolean;
  inForeground: boolean;
  locale: string;
}

const initialState: PhoneState = {
  online: true,
  inForeground: true,
  locale: 'en',
};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    phoneChanged(state, { payload }: PayloadAction<Partial<PhoneState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectOnline: phone => phone.online,
    selectInForeground: phone => phone.inForeground,
  },
});

export const { phoneChanged } = phoneSlice.actions;
export const { selectOnline, selectInForeground } = phoneSlice.selectors;
