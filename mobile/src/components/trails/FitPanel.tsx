import type { Fit, MobilityProfile } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../styles/theme.ts';
import { TONES } from '../../styles/tones.ts';
import { useAnnouncement } from '../../utils/surroundings.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { Icon } from '../common/Icon.tsx';
import { VERDICT_EMBLEMS } from '../common/icons.ts';
import { Column, Row } from '../common/Layout.tsx';
import { ListRow } from '../common/ListRow.tsx';
import { Panel } from '../common/Panel.tsx';
import { TextButton } from '../common/TextButton.tsx';
import { describeProvenance, describeReason } from './describeReason.ts';

interface Props {
  fit: Fit;
  profile: MobilityProfile;
  onOpenPin(pinId: string): void;
}

const REASONS_AT_A_TIME = 5;

export function FitPanel({ fit, profile, onOpenPin }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const [shown, setShown] = useState(REASONS_AT_A_TIME);
  const { icon, tone } = VERDICT_EMBLEMS[fit.verdict];
  const { accent, wash } = TONES[tone];
  const verdict = t(`terms.verdict.${fit.verdict}`);
  const audience = t(`trail.verdictFor.${profile}`);
  useAnnouncement(`${audience}: ${verdict}`);
  return (
    <Panel
      style={{ backgroundColor: palette[wash], borderColor: palette[accent] }}
    >
      <Row gap="m">
        <Icon name={icon} size={36} colour={accent} />
        <Column fill>
          <AppText variant="heading">{verdict}</AppText>
          <AppText variant="small">{audience}</AppText>
        </Column>
      </Row>
      <Column>
        {fit.reasons.slice(0, shown).map(reason => {
          const { pinId, kind, effect } = reason;
          const emblem = VERDICT_EMBLEMS[effect];
          return (
            <ListRow
              key={pinId ?? kind}
              plain
              title={describeReason(t, reason, profile)}
              details={[describeProvenance(t, format, reason)]}
              leading={
                <Icon
                  name={emblem.icon}
                  size={20}
                  colour={TONES[emblem.tone].accent}
                />
              }
              onPress={pinId ? () => onOpenPin(pinId) : undefined}
            />
          );
        })}
        {fit.reasons.length > shown && (
          <TextButton
            label={t('trail.moreReasons')}
            onPress={() => setShown(shown + 4 * REASONS_AT_A_TIME)}
          />
        )}
      </Column>
    </Panel>
  );
}
