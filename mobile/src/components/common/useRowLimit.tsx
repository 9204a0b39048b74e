import { PAGE_SIZE } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from './TextButton.tsx';

interface RowLimit {
  limit: number;
  /** Renders nothing once `limit` covers every row. */
  showMoreButton: ReactNode;
}

const DEFAULT_INITIAL_LIMIT = 5;

/** Keeps one long section from pushing the following sections off the screen. */
export function useRowLimit(
  rowCount: number,
  sectionTitle: string,
  initialLimit = DEFAULT_INITIAL_LIMIT,
): RowLimit {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(initialLimit);
  const label = t('common.showMore');
  return {
    limit,
    showMoreButton: rowCount > limit && (
      <TextButton
        icon="chevron-down"
        label={label}
        spokenLabel={`${label}: ${sectionTitle}`}
        onPress={() => setLimit(limit + PAGE_SIZE)}
      />
    ),
  };
}
