import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch } from '../store/createStore.ts';
import type { RootState } from '../store/rootReducer.ts';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
