import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { Banner } from './Banner';

/** Renders nothing for an active village. */
export function ReadOnlyBanner({ villageId }: { villageId: string }): ReactElement | null {
  const navigation = useNavigation();
  if (!useIsReadOnly(villageId)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      title="Read-only."
      action={{ label: 'Choose', onPress: () => navigation.navigate('ActiveVillages') }}
    >
      This is not one of your active villages.
    </Banner>
  );
}
