import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import cover from '../../../assets/village-teal.png';
import { AppText } from '../../components/Common/AppText';
import { Glow } from '../../components/Common/Glow';
import { ListCard } from '../../components/Common/ListCard';
import { ListRow } from '../../components/Common/ListRow';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { Credits } from '../../components/Info/Credits';
import { layout } from '../../theme/layout';

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="About" />}>
      <View style={[layout.centered, styles.identity]}>
        <Glow />
        <Image aria-hidden source={cover} resizeMode="contain" style={styles.cover} />
        <AppText variant="tabTitle">Buildkeep</AppText>
        <AppText variant="secondary">Version {Constants.expoConfig?.version}</AppText>
      </View>
      <ListCard>
        <ListRow
          icon="information-outline"
          title="Unofficial"
          subtitle="Buildkeep is a fan-made companion for Clash of Clans. It is not affiliated with or endorsed by Supercell."
        />
        <ListRow
          icon="lock-check-outline"
          title="Your game stays yours"
          subtitle="It never asks for your game password, never plays for you and changes nothing in the game."
        />
      </ListCard>
      <SectionHeader title="What is stored where" />
      <ListCard>
        <ListRow
          icon="cellphone"
          title="On this phone"
          subtitle="Villages, snapshots, history, settings and saved copies of clans."
        />
        <ListRow
          icon="cloud-outline"
          title="On our server, if you sign in"
          subtitle="Your email address, your plan and the backups you make. Deleting your account removes them."
        />
        <ListRow
          icon="magnify"
          title="Sent to the game"
          subtitle="Only the tag of a village or clan, by way of our server, to read what is public about it."
        />
      </ListCard>
      <SectionHeader title="Credits" />
      <Credits />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingBottom: 6 },
  cover: { width: 200, height: 140 },
});
