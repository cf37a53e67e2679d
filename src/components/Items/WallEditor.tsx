import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCopyLimit, getMaxLevel } from '../../domain/catalog/catalog';
import type { GameItem } from '../../domain/catalog/types';
import { findWallCountProblem } from '../../domain/logging/setLevels';
import { getHallLevel, getLevel, getStructures } from '../../domain/village/structures';
import type { VillageState } from '../../domain/village/villageState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { logWallCounts } from '../../store/villages/loggingThunks';
import { createRange, sumBy } from '../../utils/collections';
import { parseWholeNumber } from '../../utils/parseWholeNumber';
import { AppButton } from '../Common/AppButton';
import { Banner } from '../Common/Banner';
import { TextField } from '../Common/TextField';

interface WallEditorProps {
  villageId: string;
  state: VillageState;
  wall: GameItem;
  onSaved: () => void;
}

export function WallEditor({ villageId, state, wall, onSaved }: WallEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const hallLevel = getHallLevel(state, wall.base);
  const topLevel = Math.max(getMaxLevel(wall, hallLevel), getLevel(state, wall.gameId));
  const levels = createRange(topLevel).map((index) => topLevel - index);
  const [textByLevel, setTextByLevel] = useState<Record<number, string>>(() =>
    Object.fromEntries(
      getStructures(state, wall.gameId).map(({ level, count }) => [level, String(count)]),
    ),
  );
  const counts = levels.map((level) => ({
    level,
    count: parseWholeNumber(textByLevel[level] ?? '') ?? NaN,
  }));
  const pieceCount = sumBy(counts, ({ count }) => count);
  const problem = Number.isNaN(pieceCount)
    ? 'Use whole numbers.'
    : findWallCountProblem(state, wall, counts);

  const [saveCounts] = useAsyncAction(async () => {
    if (await dispatch(logWallCounts(villageId, wall, counts))) {
      onSaved();
    }
  });

  return (
    <>
      <Banner tone={problem ? 'danger' : 'info'}>
        {problem ?? `${pieceCount} of ${getCopyLimit(wall, hallLevel)} walls placed.`}
      </Banner>
      <View style={styles.grid}>
        {levels.map((level) => (
          <TextField
            key={level}
            isInSheet
            dense
            label={`Level ${level}`}
            placeholder="0"
            value={textByLevel[level] ?? ''}
            onChangeText={(text) => setTextByLevel({ ...textByLevel, [level]: text })}
            keyboardType="number-pad"
            maxLength={3}
            selectTextOnFocus
            containerStyle={styles.field}
          />
        ))}
      </View>
      <AppButton label="Save walls" isDisabled={problem !== null} onPress={saveCounts} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, marginHorizontal: -4 },
  field: { width: '25%', paddingHorizontal: 4 },
});
