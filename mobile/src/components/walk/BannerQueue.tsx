import { useState, type ComponentProps, type ReactNode } from 'react';
import { Banner } from '../common/Banner.tsx';

export interface KeyedBanner extends ComponentProps<typeof Banner> {
  key: string;
  /** Once dismissed, it stays hidden until it has left the queue and returns. */
  isDismissible?: boolean;
}

/** Shows only the first of `banners` that has not been dismissed. */
export function BannerQueue({
  banners,
}: {
  banners: KeyedBanner[];
}): ReactNode {
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const isQueued = (key: string): boolean =>
    banners.some(banner => banner.key === key);
  if (!dismissedKeys.every(isQueued)) {
    setDismissedKeys(dismissedKeys.filter(isQueued));
  }

  const firstBanner = banners.find(({ key }) => !dismissedKeys.includes(key));
  if (!firstBanner) {
    return null;
  }
  const { key, isDismissible, ...props } = firstBanner;
  const dismissBanner = (): void => setDismissedKeys([...dismissedKeys, key]);
  return (
    <Banner
      key={key}
      onDismiss={isDismissible ? dismissBanner : undefined}
      {...props}
    />
  );
}
