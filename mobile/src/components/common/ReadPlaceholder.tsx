import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { describeFailure } from '../../utils/describeFailure.ts';
import type { Read } from '../../utils/read.ts';
import { useAnnouncement, useSurroundings } from '../../utils/surroundings.ts';
import { AppText } from './AppText.tsx';
import { EmptyNotice } from './EmptyNotice.tsx';
import { Column, Row } from './Layout.tsx';
import { Panel } from './Panel.tsx';
import { Spinner } from './Spinner.tsx';

const OUTLINE_WIDTHS = ['45%', '90%', '70%'] as const;

function Loading(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const outline = (
    <Panel>
      {OUTLINE_WIDTHS.map(width => (
        <View key={width} style={[styles.bar, { width }]} />
      ))}
    </Panel>
  );
  return (
    <Column
      gap="m"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
    >
      {outline}
      {outline}
      <Row style={styles.caption}>
        <Spinner />
        <AppText colour="inkSoft">{t('common.loading')}</AppText>
      </Row>
    </Column>
  );
}

/** Stands in for data that has not come: loading, offline, gone or failed. */
export function ReadPlaceholder({ read }: { read: Read<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { online } = useSurroundings();
  const failure = read.fetching ? undefined : read.failure;
  const hint = failure && describeFailure(t, failure);
  useAnnouncement(hint);
  if (!failure) {
    return <Loading />;
  }
  if (failure.kind === 'refused' && failure.status === 404) {
    return (
      <EmptyNotice
        icon="eye-off-outline"
        title={t('common.gone')}
        hint={hint}
      />
    );
  }
  if (!online) {
    return (
      <EmptyNotice
        icon="cloud-off-outline"
        tone="caution"
        title={t('common.offline')}
        hint={t('common.nothingKept')}
      />
    );
  }
  return (
    <EmptyNotice
      icon="alert-circle-outline"
      tone="alert"
      title={t('common.loadFailed')}
      hint={hint}
      action={{ label: t('common.tryAgain'), onPress: read.refetch }}
    />
  );
}

const useStyles = createStyles(palette => ({
  bar: {
    height: 14,
    borderRadius: radius.control,
    backgroundColor: palette.divider,
  },
  caption: { justifyContent: 'center', paddingVertical: space.s },
}));
