import { RefreshControl, type ScrollViewProps } from 'react-native';
import { colors } from '../../theme/colors';

export type RefreshControlElement = ScrollViewProps['refreshControl'];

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
