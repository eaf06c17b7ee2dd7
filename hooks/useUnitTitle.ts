import { useAppSelector } from '../store/hooks';
import { selectCatalog, selectLocale } from '../store/selectors/base';

/** Returns a function that maps `unitId` to its title in the interface language. */
export function useUnitTitle(): (unitId: string) => string {
  const { unitsById } = useAppSelector(selectCatalog);
  const titleField = useAppSelector(selectLocale) === 'es' ? 'spanishTitle' : 'title';
  return unitId => unitsById.get(unitId)?.[titleField] ?? '';
}
