import { distanceM, type LatLng, type TrailDetail } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText.tsx';
import { Panel } from '../../../components/common/Panel.tsx';
import { Ruled } from '../../../components/common/Ruled.tsx';
import { Tag } from '../../../components/common/Tag.tsx';
import { useRowLimit } from '../../../components/common/useRowLimit.tsx';
import { LandmarkRow } from '../../../components/map/LandmarkRow.tsx';
import { landmarkSpot } from '../../../components/map/markerOverlays.ts';
import { PinRow } from '../../../components/pins/PinRow.tsx';
import { useAppSelector } from '../../../hooks/useStore.ts';
import { useThingsInView } from '../../../hooks/useThingsInView.ts';
import { selectWalkArea } from '../../../store/walk/nearbyPins.ts';
import type { Read } from '../../../utils/read.ts';
import { sortByDistance } from '../../../utils/sortByDistance.ts';
import { useSurroundings } from '../../../utils/surroundings.ts';
import { useFormat } from '../../../utils/useFormat.ts';

interface SectionProps {
  title: string;
  emptyText: string;
  read: Read<unknown>;
  rows: ReactNode[];
}

function MarkerSection({
  title,
  emptyText,
  read,
  rows,
}: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { online } = useSurroundings();
  const { limit, showMoreButton } = useRowLimit(rows.length, title);
  // A stored reply may cover only part of the area, so an empty one proves nothing.
  const isOutdated =
    !online || read.keptAtMs !== undefined || read.failure !== undefined;
  return (
    <Panel title={title}>
      {isOutdated && (
        <Tag
          tone="caution"
          icon="cloud-off-outline"
          label={t('walk.list.incomplete')}
        />
      )}
      {!isOutdated && rows.length === 0 && (
        <AppText>{read.data ? emptyText : t('common.loading')}</AppText>
      )}
      {rows.length > 0 && (
        <Ruled>
          {rows.slice(0, limit)}
          {showMoreButton}
        </Ruled>
      )}
    </Panel>
  );
}

interface Props {
  position: LatLng;
  /** Its pins and landmarks are listed elsewhere. Null for a recording. */
  followed: TrailDetail | null;
  onOpenPin(pinId: string): void;
}

export function NearbyMarkers({
  position,
  followed,
  onOpenPin,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const area = useAppSelector(selectWalkArea);
  const { pins, pinsRead, landmarksRead } = useThingsInView(area);
  const offTrailPins = pins.filter(
    pin => !followed?.pins.some(({ id }) => id === pin.id),
  );
  const landmarks = landmarksRead.data?.landmarks ?? [];
  return (
    <>
      <MarkerSection
        title={t(followed ? 'walk.list.otherPins' : 'walk.list.pins')}
        emptyText={t('walk.list.noPins')}
        read={pinsRead}
        rows={sortByDistance(offTrailPins, position, pin => pin).map(pin => (
          <PinRow
            key={pin.id}
            pin={pin}
            place={t('map.away', {
              distance: format.distance(distanceM(position, pin)),
            })}
            onOpen={onOpenPin}
          />
        ))}
      />
      {!followed && (
        <MarkerSection
          title={t('walk.list.landmarks')}
          emptyText={t('walk.list.noLandmarks')}
          read={landmarksRead}
          rows={sortByDistance(landmarks, position, landmarkSpot).map(
            landmark => (
              <LandmarkRow
                key={landmark.id}
                landmark={landmark}
                origin={position}
              />
            ),
          )}
        />
      )}
    </>
  );
}
