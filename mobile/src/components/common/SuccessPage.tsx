import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../utils/surroundings.ts';
import { useCloseScreen } from '../../utils/useCloseScreen.ts';
import type { Action } from './Banner.tsx';
import { Button } from './Button.tsx';
import { EmptyNotice } from './EmptyNotice.tsx';
import { Page } from './Page.tsx';

interface Props {
  title: string;
  message: string;
  hint: string;
  secondaryAction?: Action;
}

/** Replaces a submitted form whose result is not visible on the previous screen. */
export function SuccessPage({
  title,
  message,
  hint,
  secondaryAction,
}: Props): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  useAnnouncement(message);
  return (
    <Page
      title={title}
      footer={
        <>
          {secondaryAction && (
            <Button large kind="outline" {...secondaryAction} />
          )}
          <Button large label={t('common.done')} onPress={closeScreen} />
        </>
      }
    >
      <EmptyNotice icon="check" tone="good" title={message} hint={hint} />
    </Page>
  );
}
