import type { TrailSummary } from '@evenway/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { TrailOutline } from './TrailOutline.tsx';

const OUTLINE_SIZE = 44;

export function OutlineTile({ trail }: { trail: TrailSummary }): ReactNode {
  return (
    <View style={useStyles().tile}>
      <TrailOutline trail={trail} width={OUTLINE_SIZE} height={OUTLINE_SIZE} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  tile: {
    padding: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.page,
  },
}));
