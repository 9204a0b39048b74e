import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftContent } from '../../utils/draft.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { Button } from '../common/Button.tsx';
import { IconDisc } from '../common/IconDisc.tsx';
import { CATEGORY_ICONS } from '../common/icons.ts';
import { ListRow } from '../common/ListRow.tsx';
import { Page } from '../common/Page.tsx';
import { Panel } from '../common/Panel.tsx';
import { PhotoGallery } from './PhotoGallery.tsx';
import type { PinForm } from './PinFormPage.tsx';

interface Props {
  content: DraftContent;
  onContinue(): void;
  onDiscard(): void;
}

export function UnfinishedPinPage({
  content: { values, photos, position },
  onContinue,
  onDiscard,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { category, note }: Partial<PinForm> = values;
  return (
    <Page
      title={t('pins.form.dropTitle')}
      footer={
        <Button
          large
          label={t('pins.unfinished.continue')}
          onPress={onContinue}
        />
      }
    >
      <AppText>{t('pins.unfinished.message')}</AppText>
      <Panel>
        <ListRow
          title={category ? t(`terms.category.${category}`) : t('pins.title')}
          details={[note, position && format.age(position.fix.timeMs)]}
          leading={
            <IconDisc icon={CATEGORY_ICONS[category ?? 'other']} tone="alert" />
          }
        />
        <PhotoGallery uris={photos.map(({ uri }) => uri)} />
      </Panel>
      <Button
        large
        kind="dangerOutline"
        label={t('pins.unfinished.discard')}
        onPress={onDiscard}
      />
    </Page>
  );
}
