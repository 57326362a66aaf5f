import { useDispatch, useSelector, useStore } from 'react-redux';
import { DISPLAY_UNITS, type DisplayUnits } from '../utils/displayUnits';
import type { AppDispatch, AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const useUnits = (): DisplayUnits =>
  useAppSelector((state) => DISPLAY_UNITS[state.settings.units]);
