import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/Common/AppButton';
import { Banner } from '../../components/Common/Banner';
import { ListCard } from '../../components/Common/ListCard';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { Skeleton } from '../../components/Common/Skeleton';
import { SwitchRow } from '../../components/Common/SwitchRow';
import { ShareCard } from '../../components/Progress/ShareCard';
import { StoredContent } from '../../components/Progress/StoredContent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import { useStoredData } from '../../hooks/useStoredData';
import type { VillageScreenProps } from '../../navigation/withVillage';
import { useServices } from '../../services/ServicesContext';
import { loadRecentGain } from '../../store/history/historyThunks';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';

const RECENT_DAY_COUNT = 30;

export function ShareCardScreen({ record }: VillageScreenProps): ReactElement {
  const { sharing } = useServices();
  const { state, now } = usePlanningContext(record);
  const { name, playerTag } = record.village;
  const card = useRef<View>(null);
  const [showsTag, setShowsTag] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const recentGain = useStoredData(
    useMemo(() => loadRecentGain(record, now, RECENT_DAY_COUNT), [record, now]),
  );
  const [shareCard, isSharing] = useAsyncAction(() => {
    setHasFailed(false);
    return sharing.shareView(card).catch(() => setHasFailed(true));
  });

  return (
    <Screen
      header={<StackHeader title="Share progress" />}
      footer={
        <>
          {hasFailed && (
            <Banner tone="danger">
              The image could not be shared. Check your free storage and try again.
            </Banner>
          )}
          <AppButton
            icon="share-variant"
            label="Share image"
            isLoading={isSharing}
            isDisabled={recentGain.status !== 'ready'}
            onPress={shareCard}
          />
        </>
      }
    >
      <StoredContent
        result={recentGain}
        subject="Your history"
        skeleton={<Skeleton headerHeight={240} rowCount={3} />}
      >
        {(gain) => (
          <View style={styles.frame}>
            <ShareCard
              ref={card}
              name={name}
              playerTag={showsTag ? playerTag : null}
              state={state}
              gain={gain}
              now={now}
            />
          </View>
        )}
      </StoredContent>
      <ListCard>
        <SwitchRow
          icon="pound"
          title="Show player tag"
          subtitle="Lets others find your village"
          value={showsTag}
          onChange={setShowsTag}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The frame rounds only the preview. The captured card is an opaque rectangle.
  frame: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
});
