import { selectIsVillageActive } from '../store/account/villageAccess';
import { useAppSelector } from '../store/hooks';

export function useIsReadOnly(villageId: string): boolean {
  return useAppSelector((state) => !selectIsVillageActive(state, villageId));
}
