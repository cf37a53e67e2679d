import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectOwnTags } from '../../store/clans/clanSelectors';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Pill } from '../Common/Pill';

/** A player's name, marked when it is one of the user's own villages. */
export function MemberName({ member }: { member: { tag: string; name: string } }): ReactElement {
  const isOwn = useAppSelector((state) => selectOwnTags(state).has(member.tag));
  return (
    <View style={[layout.wrapRow, styles.name]}>
      <AppText variant="label" style={layout.shrink}>
        {member.name}
      </AppText>
      {isOwn && <Pill label="You" />}
    </View>
  );
}

const styles = StyleSheet.create({ name: { rowGap: 0 } });
