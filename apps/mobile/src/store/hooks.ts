import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { StoreDependencies } from './dependencies';
import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const StoreDependenciesContext = createContext<StoreDependencies | null>(null);

export function useStoreDependencies(): StoreDependencies {
  const dependencies = use(StoreDependenciesContext);
  if (!dependencies) {
    throw new Error('useStoreDependencies requires a <DataProvider> ancestor');
  }
  return dependencies;
}
