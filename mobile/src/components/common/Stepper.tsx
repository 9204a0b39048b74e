import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText.tsx';
import { IconButton } from './IconButton.tsx';
import { Column, Row } from './Layout.tsx';

interface Props {
  label: string;
  valueText: string;
  onStep(direction: -1 | 1): void;
}

export function Stepper({ label, valueText, onStep }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Column fill accessible>
        <AppText variant="small">{label}</AppText>
        <AppText variant="strong">{valueText}</AppText>
      </Column>
      <IconButton
        icon="minus-circle-outline"
        colour="brandDeep"
        label={t('common.decrease', { label })}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="plus-circle-outline"
        colour="brandDeep"
        label={t('common.increase', { label })}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
