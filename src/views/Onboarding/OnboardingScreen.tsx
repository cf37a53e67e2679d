import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import villageImage from '../../../assets/village-teal.png';
import { AppButton } from '../../components/Common/AppButton';
import { AppText } from '../../components/Common/AppText';
import { Card } from '../../components/Common/Card';
import { Glow } from '../../components/Common/Glow';
import { Icon, type IconName } from '../../components/Common/Icon';
import { Screen } from '../../components/Common/Screen';
import { useAppDispatch } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';

const ASSURANCES: { icon: IconName; text: string }[] = [
  { icon: 'lock-check-outline', text: 'Never asks for your game password' },
  { icon: 'hand-back-right-off-outline', text: 'Never plays or changes anything for you' },
  { icon: 'information-outline', text: 'Unofficial, with no link to the publisher' },
];

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const footer = (
    <>
      <AppButton
        label="Continue as guest"
        onPress={() => void dispatch(updatePreferences({ hasOnboarded: true }))}
      />
      <AppButton
        label="Sign in"
        variant="secondary"
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <View aria-hidden style={styles.artwork}>
          <Glow opacity={0.5} />
          <Image source={villageImage} resizeMode="contain" style={styles.image} />
        </View>
        <View>
          <AppText variant="hero" role="heading" align="center">
            Buildkeep
          </AppText>
          <AppText align="center" color={colors.mutedText}>
            {'Keep every builder busy,\nin every village you play.'}
          </AppText>
        </View>
        <Card style={styles.assurances}>
          {ASSURANCES.map(({ icon, text }) => (
            <View key={icon} style={styles.assurance}>
              <Icon name={icon} />
              <AppText style={layout.fill}>{text}</AppText>
            </View>
          ))}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 18, paddingTop: 16 },
  artwork: { flexGrow: 1, minHeight: 140, maxHeight: 290 },
  image: { position: 'absolute', width: '100%', height: '100%' },
  assurances: { gap: 12 },
  assurance: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
