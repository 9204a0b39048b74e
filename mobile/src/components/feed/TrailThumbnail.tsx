import type { MapThumbnail, TrailSummary } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import { createStyles, space, usePalette } from '../../styles/theme.ts';
import { TrailOutline } from '../trails/TrailOutline.tsx';

interface Props {
  trail: TrailSummary;
  /** Undefined while loading, offline or after a failure: only the line is drawn. */
  thumbnail: MapThumbnail | undefined;
}

const ASPECT_RATIO = 2;
const LINE_WIDTH = 4;

function StreetMap({
  trail,
  thumbnail,
}: Props & { thumbnail: MapThumbnail }): ReactNode {
  const palette = usePalette();
  const lineColour =
    trail.source === 'public' ? palette.lineCity : palette.lineCommunity;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${thumbnail.width} ${thumbnail.height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Path d={thumbnail.parks} fill={palette.mapPark} />
      <Path d={thumbnail.water} fill={palette.mapWater} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={thumbnail.streams} stroke={palette.mapWater} strokeWidth={2} />
        <Path
          d={thumbnail.streets}
          stroke={palette.mapRoad}
          strokeWidth={1.5}
        />
        <Path
          d={thumbnail.mainRoads}
          stroke={palette.mapRoad}
          strokeWidth={3.5}
        />
        <Path
          d={thumbnail.line}
          stroke={palette.lineCasing}
          strokeWidth={LINE_WIDTH + 3}
        />
        <Path d={thumbnail.line} stroke={lineColour} strokeWidth={LINE_WIDTH} />
        <Path
          d={thumbnail.gaps}
          stroke={palette.caution}
          strokeWidth={2.5}
          strokeDasharray="1 5"
        />
      </G>
    </Svg>
  );
}

export function TrailThumbnail({ trail, thumbnail }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      testID={thumbnail ? 'thumbnail-map' : 'thumbnail-outline'}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {thumbnail && <StreetMap trail={trail} thumbnail={thumbnail} />}
      {!thumbnail && width > 0 && (
        <TrailOutline
          trail={trail}
          width={width - 2 * space.xl}
          height={width / ASPECT_RATIO - 2 * space.xl}
          strokeWidth={LINE_WIDTH}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  frame: {
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.mapLand,
  },
}));
