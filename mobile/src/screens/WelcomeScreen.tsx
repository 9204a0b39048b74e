import { profileFormSchema } from '@evenway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { FormField } from '../components/common/FormField.tsx';
import { Page } from '../components/common/Page.tsx';
import { SubmitFooter } from '../components/common/SubmitFooter.tsx';
import { TextButton } from '../components/common/TextButton.tsx';
import { ProfileChoice } from '../components/me/ProfileChoice.tsx';
import { useAppDispatch } from '../hooks/useStore.ts';
import { useWrite } from '../hooks/useWrite.ts';
import { signOutRequested } from '../store/session/slice.ts';
import { getRefusalMessage } from '../utils/getRefusalMessage.ts';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const update = useWrite('updateMe');
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { nickname: '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'mobilityProfile',
  });
  const submit = handleSubmit(async input => {
    const message = getRefusalMessage(
      await update.send(input),
      'nicknameTaken',
    );
    if (message) {
      update.reset();
      setError('nickname', { message }, { shouldFocus: true });
    }
  });
  return (
    <Page
      root
      title={t('signIn.welcome.title')}
      footer={
        <SubmitFooter
          work={update}
          label={t('signIn.welcome.submit')}
          onPress={submit}
        />
      }
    >
      <AppText>{t('signIn.welcome.intro')}</AppText>
      <FormField
        control={control}
        name="nickname"
        limit="nickname"
        label={t('signIn.welcome.nickname')}
        hint={t('signIn.welcome.nicknameHint')}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ProfileChoice
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <TextButton
        label={t('signIn.welcome.otherAccount')}
        onPress={() => dispatch(signOutRequested())}
      />
    </Page>
  );
}
