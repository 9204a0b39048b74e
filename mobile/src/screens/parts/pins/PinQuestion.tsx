import type { Pin } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText.tsx';
import { IconButton } from '../../../components/common/IconButton.tsx';
import { IconDisc } from '../../../components/common/IconDisc.tsx';
import { CATEGORY_ICONS } from '../../../components/common/icons.ts';
import { Column, Row } from '../../../components/common/Layout.tsx';
import { Panel } from '../../../components/common/Panel.tsx';
import {
  VoteButtons,
  type PinVote,
} from '../../../components/pins/VoteButtons.tsx';
import { usePinComment } from '../../../hooks/usePinComment.ts';
import { createStyles, space } from '../../../styles/theme.ts';
import { useSurroundings } from '../../../utils/surroundings.ts';
import { useIsLargeText } from '../../../utils/useIsLargeText.ts';

interface Props {
  pin: Pin;
  onPostpone?(): void;
}

/** Asks whether a passed pin is still there. After a vote, the other button corrects it. */
export function PinQuestion({ pin, onPostpone }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { sendComment, sendingAction, failure } = usePinComment(pin.id);
  const { online } = useSurroundings();
  const isLargeText = useIsLargeText();
  const category = t(`terms.category.${pin.category}`);
  const [savedVote, setSavedVote] = useState<PinVote>();

  async function sendVote(vote: PinVote): Promise<void> {
    if (await sendComment(vote)) {
      setSavedVote(vote);
    }
  }

  return (
    <Panel style={styles.panel}>
      <Row gap="m">
        {!isLargeText &&
          (savedVote ? (
            <IconDisc icon="check" tone="good" />
          ) : (
            <IconDisc icon={CATEGORY_ICONS[pin.category]} tone="alert" />
          ))}
        <Column fill accessible>
          <AppText variant="lead">
            {savedVote
              ? t(`pins.vote.answer.${savedVote}`)
              : t('pins.vote.question')}
          </AppText>
          <AppText variant="small">
            {pin.note && !onPostpone ? `${category} · ${pin.note}` : category}
          </AppText>
        </Column>
        {onPostpone ? (
          <IconButton
            icon="close"
            label={t('pins.vote.later')}
            onPress={onPostpone}
          />
        ) : (
          <IconButton
            icon="map-search-outline"
            label={t('walk.viewPin')}
            onPress={() => navigation.navigate('PinDetail', { pinId: pin.id })}
          />
        )}
      </Row>
      {/* Disabled buttons would only take room from the walk's guidance. */}
      {online ? (
        <VoteButtons
          sendingAction={sendingAction}
          failure={failure}
          currentVote={savedVote}
          onVote={sendVote}
        />
      ) : (
        <AppText variant="small">{t('pins.vote.offline')}</AppText>
      )}
    </Panel>
  );
}

const useStyles = createStyles(palette => ({
  panel: { gap: space.s, padding: space.m, borderColor: palette.outline },
}));
