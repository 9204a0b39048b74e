import { calls } from '@evenway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText.tsx';
import { Banner } from '../components/common/Banner.tsx';
import { FailureBanner } from '../components/common/FailureBanner.tsx';
import { FormField } from '../components/common/FormField.tsx';
import { Page } from '../components/common/Page.tsx';
import { SubmitFooter } from '../components/common/SubmitFooter.tsx';
import { TextButton } from '../components/common/TextButton.tsx';
import { useWrite } from '../hooks/useWrite.ts';
import { getRefusalMessage } from '../utils/getRefusalMessage.ts';
import type { ScreenProps } from '../utils/routes.ts';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const signIn = useWrite('signIn');
  const request = useWrite('requestCode');
  const [resent, setResent] = useState(false);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(calls.signIn.input),
    defaultValues: { email, code: '' },
  });
  const submit = handleSubmit(async input => {
    setResent(false);
    const message = getRefusalMessage(await signIn.send(input), 'wrongCode');
    if (message) {
      signIn.reset();
      setError('code', { message }, { shouldFocus: true });
    }
  });

  async function resendCode(): Promise<void> {
    // A second request would invalidate the code that the first one sends.
    if (request.busy) {
      return;
    }
    setResent(false);
    signIn.reset();
    reset();
    setResent((await request.send({ email })).ok);
  }

  return (
    <Page
      fieldFocused
      title={t('signIn.code.title')}
      footer={
        <SubmitFooter
          work={signIn}
          label={t('signIn.code.submit')}
          busyLabel={t('signIn.code.checking')}
          onPress={submit}
        />
      }
    >
      <AppText>{t('signIn.code.intro', { email })}</AppText>
      <FormField
        autoFocus
        control={control}
        name="code"
        label={t('signIn.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={signIn.busy ? undefined : () => submit()}
        style={styles.code}
      />
      {resent && (
        <Banner
          tone="good"
          icon="email-check-outline"
          text={t('signIn.code.resent')}
        />
      )}
      <FailureBanner failure={request.failure} />
      <TextButton label={t('signIn.code.resend')} onPress={resendCode} />
    </Page>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: 24,
    fontWeight: '700',
    letterSpacing: 6,
    textAlign: 'center',
  },
});
