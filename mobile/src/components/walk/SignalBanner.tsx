import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Signal } from '../../utils/walkTypes.ts';
import { Banner } from '../common/Banner.tsx';
import type { Emblem } from '../common/icons.ts';

const SIGNAL_ICONS: Record<Exclude<Signal, 'good'>, Emblem> = {
  searching: { icon: 'crosshairs-question', tone: 'neutral' },
  weak: { icon: 'signal-cellular-1', tone: 'caution' },
  lost: { icon: 'crosshairs-off', tone: 'alert' },
  tooFast: { icon: 'speedometer', tone: 'caution' },
};

export function SignalBanner({ signal }: { signal: Signal }): ReactNode {
  const { t } = useTranslation();
  if (signal === 'good') {
    return null;
  }
  return <Banner {...SIGNAL_ICONS[signal]} text={t(`walk.signal.${signal}`)} />;
}
