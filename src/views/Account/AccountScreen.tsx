import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Account/Avatar';
import { DeleteAccountDialog } from '../../components/Account/DeleteAccountDialog';
import { SignedOutState } from '../../components/Account/SignedOutState';
import { SignOutDialog } from '../../components/Account/SignOutDialog';
import { AppText } from '../../components/Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../../components/Common/Card';
import { ListCard } from '../../components/Common/ListCard';
import { ListRow } from '../../components/Common/ListRow';
import { Pill } from '../../components/Common/Pill';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { TIER_LABELS } from '../../domain/plan/userPlan';
import { selectUserPlan } from '../../store/account/planSelectors';
import { selectEmail } from '../../store/account/sessionSelectors';
import { signOut } from '../../store/account/sessionThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';

export function AccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const email = useAppSelector(selectEmail);
  const { tier, villageLimit } = useAppSelector(selectUserPlan);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null);
  const header = <StackHeader title="Account" />;

  function closeScreen(): void {
    setOpenDialog(null);
    navigation.goBack();
  }

  function confirmSignOut(): void {
    closeScreen();
    void dispatch(signOut());
  }

  if (email === null) {
    return (
      <Screen header={header}>
        <SignedOutState />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Card gradient={HIGHLIGHT_GRADIENT} style={styles.profile}>
        <Avatar email={email} size={72} />
        <AppText variant="strong" align="center">
          {email}
        </AppText>
        <Pill
          label={TIER_LABELS[tier]}
          color={tier === 'free' ? colors.accentText : colors.warning}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="crown-outline"
          iconColor={colors.warning}
          title="Plan"
          subtitle={`Up to ${villageLimit} active villages`}
          onPress={() => navigation.navigate('Plan')}
        />
        <ListRow
          icon="cloud-outline"
          title="Backups"
          subtitle="Create, restore or delete"
          onPress={() => navigation.navigate('Backups')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="logout"
          title="Sign out on this phone"
          hasChevron={false}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon="account-remove-outline"
          iconColor={colors.danger}
          title="Delete account"
          hasChevron={false}
          onPress={() => setOpenDialog('delete')}
        />
      </ListCard>
      {openDialog === 'signOut' && (
        <SignOutDialog onConfirm={confirmSignOut} onDismiss={() => setOpenDialog(null)} />
      )}
      {openDialog === 'delete' && (
        <DeleteAccountDialog
          email={email}
          onDeleted={closeScreen}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', paddingVertical: 22 },
});
