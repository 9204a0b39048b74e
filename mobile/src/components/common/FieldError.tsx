import { fieldProblemsEn, type FieldProblem } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../utils/surroundings.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Row } from './Layout.tsx';

/** `message` is the key that a contract schema gave, or words ready to show. */
export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const text =
    message &&
    (message in fieldProblemsEn
      ? t(`problems.${message as FieldProblem}`)
      : message);
  useAnnouncement(text);
  if (!text) {
    return null;
  }
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={18} colour="alert" />
      <AppText variant="label" colour="alert">
        {text}
      </AppText>
    </Row>
  );
}
