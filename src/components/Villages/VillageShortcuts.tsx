import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { layout, radii } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';

const SHORTCUTS = [
  { screen: 'Import', label: 'Import', icon: 'tray-arrow-down' },
  { screen: 'Armies', label: 'Army', icon: 'sword-cross' },
  { screen: 'Costs', label: 'Costs', icon: 'calculator-variant-outline' },
  { screen: 'Reminders', label: 'Reminders', icon: 'bell-outline' },
] as const;

export function VillageShortcuts({ villageId }: { villageId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={layout.row}>
      {SHORTCUTS.map(({ screen, label, icon }) => (
        <Touchable
          key={screen}
          onPress={() => navigation.navigate(screen, { villageId })}
          style={styles.shortcut}
        >
          <Icon name={icon} />
          <AppText variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
