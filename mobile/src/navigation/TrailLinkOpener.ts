import { idField } from '@evenway/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDevice } from '../hooks/useDevice.ts';
import { useAppSelector } from '../hooks/useStore.ts';
import { selectHasProfile } from '../store/session/slice.ts';

const TRAIL_LINK = /^evenway:\/\/trails\/([^/?#]+)/i;

/** Opens a shared trail. A link that comes while signed out waits for the sign-in. */
export function TrailLinkOpener(): null {
  const navigation = useNavigation();
  const { system } = useDevice();
  const hasProfile = useAppSelector(selectHasProfile);
  const [trailId, setTrailId] = useState<string>();

  useEffect(
    () =>
      system.watchLinks(url =>
        setTrailId(idField.safeParse(TRAIL_LINK.exec(url)?.[1]).data),
      ),
    [system],
  );

  useEffect(() => {
    if (trailId && hasProfile) {
      setTrailId(undefined);
      navigation.dispatch(StackActions.push('TrailDetail', { trailId }));
    }
  }, [navigation, trailId, hasProfile]);

  return null;
}
