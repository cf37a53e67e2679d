import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getClanCrest } from '../../theme/clanCrests';
import { Glyph } from '../Common/Glyph';
import { Shield } from '../Common/Shield';

export function ClanCrest({ tag, size = 42 }: { tag: string; size?: number }): ReactElement {
  const { color, glyph } = getClanCrest(tag);
  return (
    <View aria-hidden>
      <Shield color={color} size={size}>
        <Glyph glyph={glyph} size={size * 0.52} />
      </Shield>
    </View>
  );
}
