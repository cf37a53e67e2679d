import { RefreshControl } from 'react-native';
import { colors } from '../../theme/colors';
import type { RefreshControlElement } from './CardList';

/** Not a component: on Android, a scroll view clones this element and makes itself its child. */
export function renderRefreshControl(
  isRefreshing: boolean,
  onRefresh: () => void,
): RefreshControlElement {
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.raisedSurface}
    />
  );
}
