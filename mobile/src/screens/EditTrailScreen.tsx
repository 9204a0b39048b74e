import { fromLineString, type CallReply, type TrailForm } from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { TrailFormPage } from '../components/trailForm/TrailFormPage.tsx';
import { useDraft } from '../hooks/useDraft.ts';
import { useEditedValues } from '../hooks/useEditedValues.ts';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { usePinsAround } from '../hooks/usePinsAround.ts';
import { useRead } from '../hooks/useRead.ts';
import { useWrite } from '../hooks/useWrite.ts';
import type { Draft } from '../utils/draft.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useCloseScreen } from '../utils/useCloseScreen.ts';

interface EditorProps {
  trailId: string;
  original: CallReply<'trailOriginal'>;
}

const TEXT_FIELDS = ['name', 'description'];

/** A restored visibility, tag or trim could overwrite one that was saved since on another phone. */
function restrictToText(draft: Draft): Draft {
  return {
    ...draft,
    update: ({ values = {} }) =>
      draft.update({
        values: Object.fromEntries(
          Object.entries(values).filter(([name]) => TEXT_FIELDS.includes(name)),
        ),
      }),
  };
}

function TrailEditor({ trailId, original }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const surface = useMapSurface();
  const update = useWrite('updateTrail');
  const draft = useDraft(`trail/${trailId}`);
  const textDraft = useMemo(() => restrictToText(draft), [draft]);
  const lines = useMemo(
    () => original.lines.map(fromLineString),
    [original.lines],
  );
  const pins = usePinsAround(lines);
  const pickEditedValues = useEditedValues(original.form);

  async function saveChanges(
    form: TrailForm,
    allowLeaving: () => void,
  ): Promise<void> {
    const { ok } = await update.send({ trailId, ...pickEditedValues(form) });
    if (ok) {
      allowLeaving();
      closeScreen();
    }
  }

  return (
    <TrailFormPage
      title={t('trailForm.editTitle')}
      surface={surface}
      untrimmedLines={lines}
      pins={pins}
      initialValues={original.form}
      draft={textDraft}
      failure={update.failure}
      onSubmit={saveChanges}
    />
  );
}

export function EditTrailScreen({
  route,
}: ScreenProps<'EditTrail'>): ReactNode {
  const { t } = useTranslation();
  const { trailId } = route.params;
  const read = useRead('trailOriginal', { trailId });
  return read.data ? (
    <TrailEditor trailId={trailId} original={read.data} />
  ) : (
    <Page title={t('trailForm.editTitle')}>
      <ReadPlaceholder read={read} />
    </Page>
  );
}
