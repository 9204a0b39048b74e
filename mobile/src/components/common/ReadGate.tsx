import type { ReactNode } from 'react';
import type { Read } from '../../utils/read.ts';
import { OfflineBanner } from './OfflineBanner.tsx';
import { ReadPlaceholder } from './ReadPlaceholder.tsx';

interface Props<Data> {
  read: Read<Data>;
  children(data: Data): ReactNode;
}

export function ReadGate<Data>({ read, children }: Props<Data>): ReactNode {
  if (read.data === undefined) {
    return <ReadPlaceholder read={read} />;
  }
  return (
    <>
      <OfflineBanner read={read} />
      {children(read.data)}
    </>
  );
}
