import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallFailure, CallResult } from '../../ports/backend.ts';
import { useAnnouncement } from '../../utils/surroundings.ts';
import { AppText } from './AppText.tsx';
import { Button } from './Button.tsx';
import { FailureBanner } from './FailureBanner.tsx';
import type { IconName } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Sheet } from './Sheet.tsx';

export interface MenuItem {
  label: string;
  icon: IconName;
  /** Makes it destructive: the sheet asks this first, then stays open until the call has worked. */
  confirm?: { title: string; message: string };
  onPress(): Promise<CallResult<unknown>> | void;
}

interface Props {
  /** What the actions apply to, such as a trail's name. */
  subject: string;
  items: (MenuItem | false | undefined)[];
}

// One sheet holds both the menu and its question, as iOS cannot open a modal while another closes.
function MenuSheet({
  subject,
  items,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<MenuItem>();
  const [runningLabel, setRunningLabel] = useState<string>();
  const [failure, setFailure] = useState<CallFailure>();
  useAnnouncement(
    asking?.confirm && `${asking.confirm.title} ${asking.confirm.message}`,
  );

  async function runItem(item: MenuItem): Promise<void> {
    setFailure(undefined);
    setRunningLabel(item.label);
    const result = await item.onPress();
    setRunningLabel(undefined);
    if (result && !result.ok) {
      setFailure(result.failure);
    } else {
      onClose();
    }
  }

  const cancelButton = (
    <Button large kind="outline" label={t('common.cancel')} onPress={onClose} />
  );
  return (
    <Sheet title={asking?.confirm?.title ?? subject} onClose={onClose}>
      {asking && <AppText>{asking.confirm?.message}</AppText>}
      <FailureBanner failure={failure} />
      {/* Takes the position of the last menu item, so that a double tap on that item does not confirm it. */}
      {asking && cancelButton}
      {(asking ? [asking] : items).map(
        item =>
          item && (
            <Button
              key={item.label}
              large
              kind={
                asking ? 'danger' : item.confirm ? 'dangerOutline' : 'outline'
              }
              icon={item.icon}
              label={item.label}
              busyLabel={item.label === runningLabel && t('common.working')}
              onPress={() =>
                item.confirm && !asking ? setAsking(item) : runItem(item)
              }
            />
          ),
      )}
      {!asking && cancelButton}
    </Sheet>
  );
}

export function MoreMenu(props: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreFor', { subject: props.subject })}
        onPress={() => setOpen(true)}
      />
      {open && <MenuSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
