import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/common/Banner.tsx';
import type { Emblem } from '../../../components/common/icons.ts';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore.ts';
import {
  noticeDismissed,
  selectNotice,
  type AppNotice,
} from '../../../store/notices/slice.ts';
import {
  createStyles,
  floating,
  LARGE_TARGET_SIZE,
  radius,
  space,
} from '../../../styles/theme.ts';

const SHOWN_FOR_MS = 10_000;

const EMBLEMS: Record<AppNotice['kind'], Emblem> = {
  friendRequest: { icon: 'account-plus-outline', tone: 'brand' },
  friendAccepted: { icon: 'account-check-outline', tone: 'brand' },
  pinComment: { icon: 'comment-text-outline', tone: 'brand' },
  badge: { icon: 'medal-outline', tone: 'good' },
  storage: { icon: 'database-alert-outline', tone: 'alert' },
};

function describeNotice(t: TFunction, notice: AppNotice): string {
  switch (notice.kind) {
    case 'badge':
      return t('notices.badge', { name: t(`me.badges.${notice.code}.title`) });
    case 'storage':
      return t(`notices.${notice.problem}`);
    default:
      return t(`notices.${notice.kind}`, { nickname: notice.nickname });
  }
}

export function NoticeToast(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const notice = useAppSelector(selectNotice);

  useEffect(() => {
    if (notice && notice.kind !== 'storage') {
      const timer = setTimeout(
        () => dispatch(noticeDismissed(notice.id)),
        SHOWN_FOR_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, notice]);

  if (!notice) {
    return null;
  }
  const dismiss = (): void => void dispatch(noticeDismissed(notice.id));
  const open = (): void => {
    dismiss();
    if (notice.kind === 'pinComment' && notice.pinId) {
      navigation.navigate('PinDetail', { pinId: notice.pinId });
    } else if (notice.kind === 'badge') {
      navigation.navigate('Tabs', { screen: 'Me' }, { pop: true });
    } else {
      navigation.navigate(
        'Tabs',
        { screen: 'Friends', params: { noticeId: notice.id } },
        { pop: true },
      );
    }
  };
  // News goes below the header's Back button. A storage notice would cover a walk's guidance there.
  const headerOffset = notice.kind === 'storage' ? 0 : LARGE_TARGET_SIZE;
  return (
    <View
      role="region"
      aria-label={t('notices.label')}
      style={[styles.toast, { top: top + headerOffset, left, right }]}
    >
      <Banner
        {...EMBLEMS[notice.kind]}
        text={describeNotice(t, notice)}
        action={
          notice.kind === 'storage'
            ? undefined
            : { label: t('notices.open'), onPress: open }
        }
        onDismiss={dismiss}
      />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  toast: {
    ...floating(palette),
    position: 'absolute',
    margin: space.s,
    borderRadius: radius.card,
  },
}));
