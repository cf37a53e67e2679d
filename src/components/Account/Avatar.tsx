import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/colors';
import { layout, radii } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';

/** The first letter of `email`, or a generic icon for a guest. */
export function Avatar({
  email,
  size = 46,
}: {
  email: string | null;
  size?: number;
}): ReactElement {
  const backgroundColor = email ? colors.accent : colors.raisedSurface;
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: radii.pill, backgroundColor },
      ]}
    >
      {email ? (
        <AppText
          variant="title"
          color={colors.onAccent}
          allowFontScaling={false}
          style={{ fontSize: size / 2, lineHeight: size * 0.6 }}
        >
          {email.charAt(0).toUpperCase()}
        </AppText>
      ) : (
        <Icon name="account" size={size * 0.6} color={colors.accentText} />
      )}
    </View>
  );
}
