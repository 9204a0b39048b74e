import { profileFormSchema } from '@evenway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../components/common/Avatar.tsx';
import { FormField } from '../components/common/FormField.tsx';
import { Column } from '../components/common/Layout.tsx';
import { Page } from '../components/common/Page.tsx';
import { PhotoSourceButtons } from '../components/common/PhotoSourceButtons.tsx';
import { SubmitFooter } from '../components/common/SubmitFooter.tsx';
import { TextButton } from '../components/common/TextButton.tsx';
import { useLeaveGuard } from '../components/common/useLeaveGuard.tsx';
import { useAvatarDraft } from '../hooks/useAvatarDraft.ts';
import { useAppSelector } from '../hooks/useStore.ts';
import { useWrite } from '../hooks/useWrite.ts';
import { selectUser } from '../store/session/slice.ts';
import { getRefusalMessage } from '../utils/getRefusalMessage.ts';
import { useCloseScreen } from '../utils/useCloseScreen.ts';

const nicknameFormSchema = profileFormSchema.pick({ nickname: true });

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const user = useAppSelector(selectUser);
  const update = useWrite('updateMe');
  const avatar = useAvatarDraft(user?.avatarUrl ?? null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(nicknameFormSchema),
    defaultValues: { nickname: user?.nickname ?? '' },
  });
  const typedNickname = useWatch({ control, name: 'nickname' });
  const guard = useLeaveGuard(formState.isDirty || avatar.isDirty);

  const saveProfile = handleSubmit(async ({ nickname }) => {
    const photo = await avatar.uploadPhoto();
    if (!photo.ok) {
      return;
    }
    const result = await update.send({
      nickname,
      avatarUrl: avatar.isDirty ? photo.reply.url : undefined,
    });
    const message = getRefusalMessage(result, 'nicknameTaken');
    if (result.ok) {
      guard.allowLeaving();
      closeScreen();
    } else if (message) {
      update.reset();
      setError('nickname', { message }, { shouldFocus: true });
    }
  });

  const failure = avatar.failure ?? update.failure;
  return (
    <Page
      title={t('me.editProfile')}
      footer={
        <SubmitFooter
          work={{ busy: formState.isSubmitting, failure }}
          label={t('common.save')}
          disabled={avatar.picker.pendingSource !== undefined}
          onPress={saveProfile}
        />
      }
    >
      <Column gap="xs" style={styles.photo}>
        <Avatar
          nickname={typedNickname}
          avatarUrl={avatar.previewUrl}
          size={120}
        />
        {avatar.previewUrl !== null && (
          <TextButton
            destructive
            label={t('preferences.removePhoto')}
            onPress={avatar.removePhoto}
          />
        )}
      </Column>
      <PhotoSourceButtons picker={avatar.picker} />
      <FormField
        control={control}
        name="nickname"
        limit="nickname"
        label={t('signIn.welcome.nickname')}
        hint={t('signIn.welcome.nicknameHint')}
        autoCorrect={false}
        enterKeyHint="done"
      />
      {guard.question}
    </Page>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center' },
});
