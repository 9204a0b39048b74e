import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../components/common/Page.tsx';
import { ReadList } from '../components/common/ReadList.tsx';
import { OwnedPinRow } from '../components/me/OwnedPinRow.tsx';
import { usePagedRead } from '../hooks/useRead.ts';
import { useAppSelector } from '../hooks/useStore.ts';
import { selectPendingPins } from '../store/outbox/selectors.ts';
import { prependPending } from '../utils/prependPending.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { EmptyListNotice } from './parts/me/EmptyListNotice.tsx';

export function MyPinsScreen({ navigation }: ScreenProps<'MyPins'>): ReactNode {
  const { t } = useTranslation();
  const read = usePagedRead('myPins', {});
  const pending = useAppSelector(selectPendingPins);
  const pins = read.data?.flatMap(page => page.pins) ?? [];
  return (
    <Page ownScroll title={t('me.pins.title')}>
      <ReadList
        read={read}
        items={prependPending(pending, pins)}
        keyOf={pin => pin.id}
        renderItem={pin => (
          <OwnedPinRow
            pin={pin}
            onOpen={() => navigation.navigate('PinDetail', { pinId: pin.id })}
          />
        )}
        empty={
          <EmptyListNotice
            icon="map-marker-outline"
            title={t('me.pins.empty')}
            hint={t('me.pins.emptyHint')}
          />
        }
      />
    </Page>
  );
}
