import { useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../store/hooks';
import { updatePreferences } from '../store/preferencesSlice';

/** Returns a function that shows the board from any screen, switching to `villageId` when given. */
export function useOpenBoard(): (villageId?: string) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (villageId) => {
    if (villageId !== undefined) {
      void dispatch(updatePreferences({ selectedVillageId: villageId }));
    }
    const board = {
      screen: 'Builders',
      params: { view: 'board', showsAllVillages: false },
      pop: true,
    } as const;
    navigation.navigate('Tabs', { screen: 'BuildersTab', params: board }, { pop: true });
  };
}
