import { fromLineString } from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TrailFormPage } from '../components/trailForm/TrailFormPage.tsx';
import { useCreation } from '../hooks/useCreation.ts';
import { useDraft } from '../hooks/useDraft.ts';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { usePinsAround } from '../hooks/usePinsAround.ts';
import type { ScreenProps } from '../utils/routes.ts';

export function SaveImportScreen({
  route,
  navigation,
}: ScreenProps<'SaveImport'>): ReactNode {
  const { t } = useTranslation();
  const surface = useMapSurface();
  const creation = useCreation('createTrail');
  const { name, path, lengthM } = route.params.line;
  const draft = useDraft(`import/${path.coordinates[0]}/${lengthM}`);
  const lines = useMemo(() => [fromLineString(path)], [path]);
  const pins = usePinsAround(lines);
  return (
    <TrailFormPage
      title={t('trailForm.saveTitle')}
      surface={surface}
      untrimmedLines={lines}
      pins={pins}
      initialValues={{ name }}
      draft={draft}
      failure={creation.failure}
      onSubmit={async (form, allowLeaving) => {
        const { ok } = await creation.send({ path, ...form });
        // The user may have left while the call was in flight.
        if (ok && navigation.isFocused()) {
          allowLeaving();
          navigation.popTo('MyTrails');
        }
      }}
    />
  );
}
