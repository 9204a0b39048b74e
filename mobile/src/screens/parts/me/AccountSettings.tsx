import type { User } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button.tsx';
import { ConfirmSheet } from '../../../components/common/ConfirmSheet.tsx';
import { FactRow } from '../../../components/common/FactRow.tsx';
import { TextButton } from '../../../components/common/TextButton.tsx';
import { AccountDeletionSheet } from '../../../components/me/AccountDeletionSheet.tsx';
import { SettingGroup } from '../../../components/me/SettingGroup.tsx';
import { useFileExport } from '../../../hooks/useFileExport.ts';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore.ts';
import { useWrite } from '../../../hooks/useWrite.ts';
import { signOutRequested } from '../../../store/session/slice.ts';
import { selectWalk } from '../../../store/walk/selectors.ts';

export function DataExportGroup(): ReactNode {
  const { t } = useTranslation();
  const dataExport = useFileExport('exportMe');
  return (
    <SettingGroup
      hint={t('preferences.account.exportHint')}
      failure={dataExport.failure}
    >
      <Button
        kind="outline"
        icon="tray-arrow-down"
        label={t('preferences.account.export')}
        busyLabel={dataExport.busy && t('preferences.account.exporting')}
        onPress={() =>
          dataExport.save({}, t('preferences.account.exportFileName'))
        }
      />
    </SettingGroup>
  );
}

export function SignOutGroup({ email }: Pick<User, 'email'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const uploadCount = useAppSelector(state => state.outbox.entries.length);
  const hasOpenWalk = useAppSelector(state => selectWalk(state) !== null);
  const [confirming, setConfirming] = useState(false);
  const paragraphs = [
    hasOpenWalk && t('preferences.signOut.walk'),
    uploadCount > 0 && t('preferences.signOut.uploads', { count: uploadCount }),
    t('preferences.signOut.message', { email }),
  ].filter(Boolean);
  return (
    <SettingGroup>
      <FactRow label={t('preferences.account.email')} value={email} />
      <Button
        kind="secondary"
        icon="logout"
        label={t('preferences.signOut.label')}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmSheet
          title={t('preferences.signOut.title')}
          message={paragraphs.join('\n\n')}
          confirmLabel={t('preferences.signOut.label')}
          onConfirm={() => dispatch(signOutRequested())}
          onCancel={() => setConfirming(false)}
        />
      )}
    </SettingGroup>
  );
}

export function DeleteAccountButton(): ReactNode {
  const { t } = useTranslation();
  const deletion = useWrite('deleteMe');
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <TextButton
        destructive
        icon="delete-outline"
        label={t('preferences.deletion.label')}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <AccountDeletionSheet
          busy={deletion.busy}
          failure={deletion.failure}
          onConfirm={() => deletion.send({})}
          onCancel={() => {
            deletion.reset();
            setConfirming(false);
          }}
        />
      )}
    </>
  );
}
