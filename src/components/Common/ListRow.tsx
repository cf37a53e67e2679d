import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** With less room than this for the text, the trailing control wraps to a line of its own. */
const MIN_TEXT_WIDTH = 76;

export interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  iconColor?: string;
  /** A tile or shield, in place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button, with a chevron unless `hasChevron` is false. */
  onPress?: () => void;
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, iconColor, leading, trailing, onPress, hasChevron = true } = props;
  const content = (
    <>
      {icon ? <Icon name={icon} size={24} color={iconColor} /> : leading}
      <View style={[layout.fill, { minWidth: MIN_TEXT_WIDTH * PixelRatio.getFontScale() }]}>
        <AppText variant="label">{title}</AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable aria-label={props.accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
      {hasChevron && <Icon name="chevron-right" color={colors.mutedText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 10,
  },
});
