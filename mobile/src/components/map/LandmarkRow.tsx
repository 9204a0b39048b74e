import { distanceM, type Landmark, type LatLng } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat.ts';
import { IconDisc } from '../common/IconDisc.tsx';
import { LANDMARK_EMBLEMS } from '../common/icons.ts';
import { ListRow } from '../common/ListRow.tsx';
import { describeLandmark } from './describeLandmark.ts';
import { landmarkSpot } from './markerOverlays.ts';

interface Props {
  landmark: Landmark;
  /** The distance is measured from here, and omitted when null. */
  origin: LatLng | null;
  trailing?: ReactNode;
}

export function LandmarkRow({ landmark, origin, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const distance =
    origin && format.distance(distanceM(origin, landmarkSpot(landmark)));
  return (
    <ListRow
      title={t(`terms.landmark.${landmark.kind}`)}
      details={[
        ...describeLandmark(t, landmark),
        distance && t('map.away', { distance }),
      ]}
      leading={<IconDisc {...LANDMARK_EMBLEMS[landmark.kind]} />}
      trailing={trailing}
    />
  );
}
