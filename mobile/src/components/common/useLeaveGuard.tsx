import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet.tsx';

interface LeaveGuard {
  /** Render this anywhere in the screen. */
  question: ReactNode;
  /** Call after a save, before navigating away. */
  allowLeaving(): void;
}

/** Asks before any way of going back throws away what was typed. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const allowed = useRef(false);
  const [attempt, setAttempt] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    if (allowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    setAttempt(data.action);
    // iOS does not present a modal from a screen that another one covers.
    if (!navigation.isFocused()) {
      navigation.dispatch(({ index, routes }) =>
        StackActions.pop(
          index - routes.findIndex(({ key }) => key === route.key),
        ),
      );
    }
  });

  return {
    allowLeaving: () => {
      allowed.current = true;
    },
    question: attempt && (
      <ConfirmSheet
        destructive
        title={t('common.leave.title')}
        message={t('common.leave.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.leave.stay')}
        onConfirm={() => {
          setAttempt(undefined);
          navigation.dispatch(attempt);
        }}
        onCancel={() => setAttempt(undefined)}
      />
    ),
  };
}
