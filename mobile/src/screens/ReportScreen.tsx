import { REPORT_REASONS, reportFormSchema } from '@evenway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../components/common/AppText.tsx';
import { Banner } from '../components/common/Banner.tsx';
import { ChoiceGroup } from '../components/common/ChoiceGroup.tsx';
import { FooterFieldError } from '../components/common/FooterFieldError.tsx';
import { FormField } from '../components/common/FormField.tsx';
import { OfflineFormBanner } from '../components/common/OfflineFormBanner.tsx';
import { Page } from '../components/common/Page.tsx';
import { SubmitFooter } from '../components/common/SubmitFooter.tsx';
import { SuccessPage } from '../components/common/SuccessPage.tsx';
import { useFormDraft } from '../components/common/useFormDraft.tsx';
import { useLeaveGuard } from '../components/common/useLeaveGuard.tsx';
import { useDevice } from '../hooks/useDevice.ts';
import { useDraft } from '../hooks/useDraft.ts';
import { useWrite } from '../hooks/useWrite.ts';
import type { ScreenProps } from '../utils/routes.ts';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { target, targetId } = route.params;
  const { system } = useDevice();
  const [reportId] = useState(() => system.newUuid());
  const [isSent, setIsSent] = useState(false);
  const submission = useWrite('report');
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });
  const { control, handleSubmit, formState } = form;
  const reason = useController({ control, name: 'reason' });
  const draft = useDraft(`report/${targetId}`);
  const draftBanner = useFormDraft(form, draft);
  const leaveGuard = useLeaveGuard(
    Boolean(formState.dirtyFields.note) && !isSent,
  );
  const title = t(`reports.title.${target}`);

  const submitReport = handleSubmit(
    async values => {
      const result = await submission.send({
        ...values,
        id: reportId,
        target,
        targetId,
      });
      if (result.ok) {
        draft.clear();
        setIsSent(true);
      }
    },
    // With the keyboard open, the reason's error would be scrolled out of view.
    () => Keyboard.dismiss(),
  );

  if (isSent) {
    return (
      <SuccessPage
        title={title}
        message={t('reports.success.title')}
        hint={t('reports.success.hint')}
      />
    );
  }
  return (
    <Page
      title={title}
      footer={
        <>
          <FooterFieldError message={reason.fieldState.error?.message} />
          <SubmitFooter
            work={submission}
            label={t('reports.submit')}
            busyLabel={t('reports.submitting')}
            onPress={submitReport}
          />
        </>
      }
    >
      <OfflineFormBanner />
      {draftBanner}
      <AppText colour="inkSoft">{t('reports.intro')}</AppText>
      {target === 'pin' && (
        <Banner
          quiet
          tone="brand"
          icon="information-outline"
          text={t('reports.pinAdvice')}
        />
      )}
      <ChoiceGroup
        layout="rows"
        label={t('reports.reasonLabel')}
        value={reason.field.value}
        onChange={reason.field.onChange}
        error={reason.fieldState.error?.message}
        choices={REPORT_REASONS.map(value => ({
          value,
          label: t(`reports.reason.${value}`),
          hint: t(`reports.reasonHint.${value}`),
        }))}
      />
      <FormField
        multiline
        control={control}
        name="note"
        limit="reportNote"
        label={t('reports.note')}
      />
      {leaveGuard.question}
    </Page>
  );
}
