import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner.tsx';
import { Button } from '../common/Button.tsx';
import type { IconName } from '../common/Icon.tsx';
import { IconDisc } from '../common/IconDisc.tsx';
import { Row } from '../common/Layout.tsx';
import { ListCard } from './ListCard.tsx';

export interface UploadDescription {
  name: string;
  detail?: string;
  icon: IconName;
}

export type UploadStatus =
  | {
      kind: 'offline' | 'sending' | 'queued' | 'afterWalk' | 'afterPin';
    }
  | { kind: 'retrying'; message: string }
  | { kind: 'refused'; message: string };

interface Props extends UploadDescription {
  status: UploadStatus;
  onRetry(): void;
  onDiscard(): void;
}

export function UploadCard({
  name,
  detail,
  icon,
  status,
  onRetry,
  onDiscard,
}: Props): ReactNode {
  const { t } = useTranslation();
  const refused = status.kind === 'refused';
  const tone = refused ? 'alert' : 'caution';
  return (
    <ListCard
      title={name}
      details={[detail, !refused && t(`me.uploads.status.${status.kind}`)]}
      leading={<IconDisc icon={icon} tone={tone} />}
    >
      {(refused || status.kind === 'retrying') && (
        <>
          <Banner
            tone={tone}
            icon="alert-circle-outline"
            text={status.message}
          />
          <Row wrap>
            <Button
              grow
              kind="dangerOutline"
              label={t('common.discard')}
              spokenLabel={t('me.uploads.discardNamed', { name })}
              onPress={onDiscard}
            />
            <Button
              grow
              label={t('common.tryAgain')}
              spokenLabel={t('me.uploads.retryNamed', { name })}
              onPress={onRetry}
            />
          </Row>
        </>
      )}
    </ListCard>
  );
}
