import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WarAttack, WarMember } from '../../domain/clans/war';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { HallShield } from '../Common/HallShield';
import { Touchable } from '../Common/Touchable';
import { AttackResult } from './AttackResult';
import { MemberName } from './MemberName';

interface WarMemberRowProps {
  member: WarMember;
  /** One column each. `undefined` is an attack that has not happened. */
  attacks: (WarAttack | undefined)[];
  onPress?: () => void;
}

export function WarMemberRow({ member, attacks, onPress }: WarMemberRowProps): ReactElement {
  const row = (
    <View style={styles.row}>
      <AppText variant="secondary" style={styles.position}>
        {member.position}
      </AppText>
      <HallShield townHall={member.townHall} size={28} />
      <View style={layout.fill}>
        <MemberName member={member} />
      </View>
      {attacks.map((attack, index) => (
        <AttackResult key={index} attack={attack} />
      ))}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 7, minHeight: 50, paddingVertical: 6 },
  position: { minWidth: 17 },
});
