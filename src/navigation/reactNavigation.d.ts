import type { AppParamList } from './navigators';

// Types `useNavigation()` throughout the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
