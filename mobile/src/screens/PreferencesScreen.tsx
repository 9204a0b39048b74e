import { LANGUAGES, THEMES, type User } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { Banner } from '../components/common/Banner.tsx';
import { ChoiceGroup } from '../components/common/ChoiceGroup.tsx';
import { FoldingSection } from '../components/common/FoldingSection.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { Credits } from '../components/me/Credits.tsx';
import { ProfileChoice } from '../components/me/ProfileChoice.tsx';
import { SettingGroup, ToggleSetting } from '../components/me/SettingGroup.tsx';
import { useRead } from '../hooks/useRead.ts';
import { useAppDispatch, useAppSelector } from '../hooks/useStore.ts';
import { useUserSetting } from '../hooks/useUserSetting.ts';
import { selectOnline } from '../store/phone/slice.ts';
import {
  preferencesChanged,
  selectPreferences,
} from '../store/preferences/slice.ts';
import { selectUser } from '../store/session/slice.ts';
import {
  DataExportGroup,
  DeleteAccountButton,
  SignOutGroup,
} from './parts/me/AccountSettings.tsx';

/** Stored on the server. */
function UserSettings({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const profile = useUserSetting(user, 'mobilityProfile');
  const notifications = useUserSetting(user, 'notifications');
  return (
    <>
      <SettingGroup failure={profile.failure}>
        <ProfileChoice value={profile.value} onChange={profile.saveValue} />
      </SettingGroup>
      <ToggleSetting
        label={t('preferences.notifications.label')}
        checked={notifications.value}
        onChange={notifications.saveValue}
        hint={
          notifications.value
            ? t('preferences.notifications.on')
            : t('preferences.notifications.off')
        }
        failure={notifications.failure}
      />
    </>
  );
}

/** Stored on the phone. */
function DeviceSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const systemChoice = {
    value: 'system',
    label: t('preferences.system'),
  } as const;
  return (
    <>
      <ToggleSetting
        label={t('preferences.voice.label')}
        checked={preferences.voice}
        onChange={voice => dispatch(preferencesChanged({ voice }))}
        hint={
          preferences.voice
            ? t('preferences.voice.on')
            : t('preferences.voice.off')
        }
      />
      <SettingGroup hint={t('preferences.systemHint')}>
        <ChoiceGroup
          layout="pills"
          label={t('preferences.theme.label')}
          choices={[
            systemChoice,
            ...THEMES.map(value => ({
              value,
              label: t(`preferences.theme.${value}`),
            })),
          ]}
          value={preferences.theme}
          onChange={theme => dispatch(preferencesChanged({ theme }))}
        />
      </SettingGroup>
      <SettingGroup hint={t('preferences.systemHint')}>
        <ChoiceGroup
          layout="pills"
          label={t('preferences.language.label')}
          choices={[
            systemChoice,
            ...LANGUAGES.map(value => ({
              value,
              label: t(`preferences.language.${value}`),
            })),
          ]}
          value={preferences.language}
          onChange={language => dispatch(preferencesChanged({ language }))}
        />
      </SettingGroup>
      <SettingGroup>
        <ChoiceGroup
          layout="pills"
          label={t('preferences.units.label')}
          choices={[
            { value: 'km', label: t('preferences.units.km') },
            { value: 'mi', label: t('preferences.units.mi') },
          ]}
          value={preferences.units}
          onChange={units => dispatch(preferencesChanged({ units }))}
        />
      </SettingGroup>
    </>
  );
}

function CreditsSection(): ReactNode {
  const { t } = useTranslation();
  const read = useRead('city', {});
  return (
    <FoldingSection
      icon="information-outline"
      title={t('preferences.credits.title')}
    >
      {read.data ? (
        <Credits city={read.data} />
      ) : (
        <ReadPlaceholder read={read} />
      )}
    </FoldingSection>
  );
}

export function PreferencesScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const online = useAppSelector(selectOnline);
  return (
    user && (
      <Page title={t('preferences.title')}>
        {!online && (
          <Banner
            tone="caution"
            icon="cloud-off-outline"
            text={t('preferences.offline')}
          />
        )}
        <UserSettings user={user} />
        <DeviceSettings />
        <CreditsSection />
        <AppText variant="heading">{t('preferences.account.title')}</AppText>
        <DataExportGroup />
        <SignOutGroup email={user.email} />
        <DeleteAccountButton />
      </Page>
    )
  );
}
