import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { fillActiveSlots } from '../store/account/activeVillageThunks';
import { refreshEntitlement } from '../store/account/billingThunks';
import { refreshPlan } from '../store/account/planThunks';
import { selectIsOverLimit, selectVillageLimit } from '../store/account/villageAccess';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useForegroundEffect } from './useForegroundEffect';
import { useIsOnline } from './useIsOnline';

/** Keeps the plan current, and the active villages in line with its limit. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isOverLimit = useAppSelector(selectIsOverLimit);
  const villageLimit = useAppSelector(selectVillageLimit);
  const previousLimit = useRef(villageLimit);

  useEffect(() => {
    if (isOnline) {
      void dispatch(refreshPlan());
    }
  }, [dispatch, isOnline]);

  useForegroundEffect(() => {
    void dispatch(refreshPlan());
    void dispatch(refreshEntitlement());
  });

  useEffect(() => {
    if (isOverLimit) {
      navigation.navigate('ActiveVillages');
    }
  }, [isOverLimit, navigation]);

  useEffect(() => {
    if (villageLimit > previousLimit.current) {
      void dispatch(fillActiveSlots());
    }
    previousLimit.current = villageLimit;
  }, [dispatch, villageLimit]);
}
