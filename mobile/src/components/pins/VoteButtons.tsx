import type { PinAction } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallFailure } from '../../ports/backend.ts';
import { useSurroundings } from '../../utils/surroundings.ts';
import { AppText } from '../common/AppText.tsx';
import { Button } from '../common/Button.tsx';
import { FailureBanner } from '../common/FailureBanner.tsx';
import { Row } from '../common/Layout.tsx';

export type PinVote = Exclude<PinAction, 'none'>;

interface Props {
  sendingAction: PinAction | null;
  failure: CallFailure | undefined;
  /** The vote that is already recorded. Its button is disabled. */
  currentVote: PinVote | undefined;
  onVote(action: PinVote): void;
}

export function VoteButtons({
  sendingAction,
  failure,
  currentVote,
  onVote,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { online } = useSurroundings();
  return (
    <>
      {online ? (
        <FailureBanner failure={failure} />
      ) : (
        <AppText variant="small">{t('pins.vote.offline')}</AppText>
      )}
      <Row wrap>
        <Button
          grow
          large
          kind="outline"
          icon="alert-circle-outline"
          label={t('pins.vote.confirm')}
          disabled={!online || currentVote === 'confirm'}
          busyLabel={sendingAction === 'confirm' && t('common.saving')}
          onPress={() => onVote('confirm')}
        />
        <Button
          grow
          large
          kind="outline"
          icon="check-circle-outline"
          label={t('pins.vote.resolve')}
          disabled={!online || currentVote === 'resolve'}
          busyLabel={sendingAction === 'resolve' && t('common.saving')}
          onPress={() => onVote('resolve')}
        />
      </Row>
    </>
  );
}
