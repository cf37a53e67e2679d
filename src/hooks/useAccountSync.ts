import { loadAccount } from '../store/account/accountStartup';
import { useAppDispatch } from '../store/hooks';
import { useForegroundEffect } from './useForegroundEffect';

export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  useForegroundEffect(() => void dispatch(loadAccount()));
}
