import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { layout, radii } from '../../theme/layout';
import { createRange } from '../../utils/collections';
import { Card } from './Card';
import { ListCard } from './ListCard';

interface SkeletonProps {
  /** The height of a summary card above the rows. */
  headerHeight?: number;
  rowCount?: number;
}

/** The loading state of a screen or section. Its accessibility label is "Loading". */
export function Skeleton({ headerHeight, rowCount = 4 }: SkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={layout.cardStack}>
      {headerHeight !== undefined && (
        <Card style={{ height: headerHeight }}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={[layout.fill, styles.block]} />
        </Card>
      )}
      <ListCard>
        {createRange(rowCount).map((index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.block, styles.tile]} />
            <View style={[layout.fill, layout.cardStack]}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  block: { borderRadius: radii.control, backgroundColor: colors.raisedSurface },
  tile: { width: 40, height: 40 },
  line: { width: '70%', height: 10, borderRadius: 5, backgroundColor: colors.raisedSurface },
  shortLine: { width: '40%' },
});
