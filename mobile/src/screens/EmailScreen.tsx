import { calls } from '@evenway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../components/common/AppText.tsx';
import { FormField } from '../components/common/FormField.tsx';
import { Page } from '../components/common/Page.tsx';
import { SubmitFooter } from '../components/common/SubmitFooter.tsx';
import { useWrite } from '../hooks/useWrite.ts';
import type { ScreenProps } from '../utils/routes.ts';

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactNode {
  const { t } = useTranslation();
  const request = useWrite('requestCode');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(calls.requestCode.input),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(async ({ email }) => {
    // The next page avoids only a keyboard that opens after its mount.
    Keyboard.dismiss();
    if ((await request.send({ email })).ok) {
      navigation.navigate('Code', { email });
    }
  });
  return (
    <Page
      fieldFocused
      title={t('signIn.email.title')}
      footer={
        <SubmitFooter
          work={request}
          label={t('signIn.email.send')}
          busyLabel={t('signIn.email.sending')}
          onPress={submit}
        />
      }
    >
      <FormField
        autoFocus
        control={control}
        name="email"
        label={t('signIn.email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={request.busy ? undefined : () => submit()}
      />
      <AppText colour="inkSoft">{t('signIn.email.intro')}</AppText>
    </Page>
  );
}
