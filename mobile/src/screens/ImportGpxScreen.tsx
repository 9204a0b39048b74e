import { MAX_GPX_BYTES, MIN_TRAIL_LENGTH_M, type GpxLine } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { Button } from '../components/common/Button.tsx';
import { EmptyNotice } from '../components/common/EmptyNotice.tsx';
import { FailureBanner } from '../components/common/FailureBanner.tsx';
import { FieldError } from '../components/common/FieldError.tsx';
import { Page } from '../components/common/Page.tsx';
import { FileButton } from '../components/trailForm/FileButton.tsx';
import {
  GpxLineChooser,
  isTooShort,
} from '../components/trailForm/GpxLineChooser.tsx';
import { useDevice } from '../hooks/useDevice.ts';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { useWrite } from '../hooks/useWrite.ts';
import type { ScreenProps } from '../utils/routes.ts';

const MAX_GPX_MEGABYTES = MAX_GPX_BYTES / 1024 / 1024;

export function ImportGpxScreen({
  navigation,
}: ScreenProps<'ImportGpx'>): ReactNode {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const surface = useMapSurface();
  const upload = useWrite('readGpx');
  const [fileName, setFileName] = useState<string>();
  const [isPicking, setPicking] = useState(false);
  const [hasPickFailed, setPickFailed] = useState(false);
  const [lines, setLines] = useState<GpxLine[]>();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const line = lines?.[selectedIndex];

  async function importFile(): Promise<void> {
    setPickFailed(false);
    setPicking(true);
    const file = await documents.pick().catch(() => setPickFailed(true));
    setPicking(false);
    if (!file) {
      return;
    }
    setFileName(file.name);
    setLines(undefined);
    const result = await upload.send({}, file);
    if (result.ok) {
      const firstUsableIndex = result.reply.lines.findIndex(
        candidate => !isTooShort(candidate),
      );
      setLines(result.reply.lines);
      setSelectedIndex(Math.max(0, firstUsableIndex));
    }
  }

  const pickLabel = fileName
    ? t('trailForm.gpx.pickAnother')
    : t('trailForm.gpx.pick');
  return (
    <Page
      title={t('trailForm.gpx.title')}
      footer={
        line && (
          <>
            {isTooShort(line) && (
              <FieldError
                message={t('trailForm.tooShort', {
                  minLength: MIN_TRAIL_LENGTH_M,
                })}
              />
            )}
            <Button
              large
              label={t('trailForm.gpx.continue')}
              disabled={isTooShort(line)}
              onPress={() => navigation.navigate('SaveImport', { line })}
            />
          </>
        )
      }
    >
      <AppText>{t('trailForm.gpx.intro')}</AppText>
      <FileButton
        label={upload.busy ? t('trailForm.gpx.reading') : pickLabel}
        hint={
          fileName ??
          t('trailForm.gpx.sizeLimit', { megabytes: MAX_GPX_MEGABYTES })
        }
        busy={isPicking || upload.busy}
        onPress={importFile}
      />
      {hasPickFailed && <FieldError message={t('trailForm.gpx.pickFailed')} />}
      <FailureBanner failure={upload.failure} />
      {lines?.length === 0 && (
        <EmptyNotice
          icon="map-marker-path"
          title={t('trailForm.gpx.noLines')}
          hint={t('trailForm.gpx.noLinesHint')}
        />
      )}
      {lines && line && (
        <GpxLineChooser
          surface={surface}
          lines={lines}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
    </Page>
  );
}
