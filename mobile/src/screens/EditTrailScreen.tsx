import { fromLineString } from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { TrailFormPage } from '../components/trailForm/TrailFormPage.tsx';
import { useDraft } from '../hooks/useDraft.ts';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { usePinsAround } from '../hooks/usePinsAround.ts';
import { useRead } from '../hooks/useRead.ts';
import { useWrite } from '../hooks/useWrite.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useCloseScreen } from '../utils/useCloseScreen.ts';

export function EditTrailScreen({
  route,
}: ScreenProps<'EditTrail'>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { trailId } = route.params;
  const surface = useMapSurface();
  const read = useRead('trailOriginal', { trailId });
  const update = useWrite('updateTrail');
  const draft = useDraft(`trail/${trailId}`);
  const lineStrings = read.data?.lines;
  const lines = useMemo(() => lineStrings?.map(fromLineString), [lineStrings]);
  const pins = usePinsAround(lines);

  if (!read.data || !lines) {
    return (
      <Page title={t('trailForm.editTitle')}>
        <ReadPlaceholder read={read} />
      </Page>
    );
  }
  return (
    <TrailFormPage
      title={t('trailForm.editTitle')}
      surface={surface}
      untrimmedLines={lines}
      pins={pins}
      initialValues={read.data.form}
      draft={draft}
      failure={update.failure}
      onSubmit={async (form, allowLeaving) => {
        const { ok } = await update.send({ trailId, ...form });
        if (ok) {
          allowLeaving();
          closeScreen();
        }
      }}
    />
  );
}
