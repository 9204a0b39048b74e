import { fromLineString } from '@evenway/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TrailFormPage } from '../components/trailForm/TrailFormPage.tsx';
import { useDevice } from '../hooks/useDevice.ts';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { useWrite } from '../hooks/useWrite.ts';
import type { ScreenProps } from '../utils/routes.ts';

export function SaveImportScreen({
  route,
  navigation,
}: ScreenProps<'SaveImport'>): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  const surface = useMapSurface();
  const creation = useWrite('createTrail');
  const [id] = useState(() => system.newUuid());
  const { name, path } = route.params.line;
  const lines = useMemo(() => [fromLineString(path)], [path]);
  return (
    <TrailFormPage
      title={t('trailForm.saveTitle')}
      surface={surface}
      untrimmedLines={lines}
      initialValues={{ name }}
      failure={creation.failure}
      onSubmit={async (form, allowLeaving) => {
        const { ok } = await creation.send({ id, path, ...form });
        // The user may have left while the call was in flight.
        if (ok && navigation.isFocused()) {
          allowLeaving();
          navigation.popTo('MyTrails');
        }
      }}
    />
  );
}
