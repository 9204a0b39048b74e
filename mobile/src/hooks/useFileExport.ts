import type { CallInput } from '@evenway/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallFailure, CallResult } from '../ports/backend.ts';
import { useDevice } from './useDevice.ts';
import { useWrite } from './useWrite.ts';

const GPX = { extension: 'gpx', type: 'application/gpx+xml' };
const FORMATS = {
  trailGpx: GPX,
  walkGpx: GPX,
  exportMe: { extension: 'json', type: 'application/json' },
};

interface FileExport<Name extends keyof typeof FORMATS> {
  /** Fetches the file and lets the user choose where it goes. Never rejects. */
  save(input: CallInput<Name>, title: string): Promise<CallResult<unknown>>;
  busy: boolean;
  failure: CallFailure | undefined;
}

export function useFileExport<Name extends keyof typeof FORMATS>(
  name: Name,
): FileExport<Name> {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const { send, busy } = useWrite(name);
  const [failure, setFailure] = useState<CallFailure>();
  const { extension, type } = FORMATS[name];

  async function fetchAndSave(
    input: CallInput<Name>,
    title: string,
  ): Promise<CallResult<unknown>> {
    const result = await send(input);
    try {
      if (result.ok) {
        await documents.save({
          name: `${title.replace(/[\s\\/:*?"<>|.%#]+/g, ' ').trim() || 'Evenway'}.${extension}`,
          type,
          text: result.reply,
        });
      }
      return result;
    } catch {
      return {
        ok: false,
        failure: {
          kind: 'refused',
          status: 0,
          code: 'fileNotSaved',
          message: t('common.fileNotSaved'),
        },
      };
    }
  }

  return {
    busy,
    failure,
    save: async (input, title) => {
      const result = await fetchAndSave(input, title);
      setFailure(result.ok ? undefined : result.failure);
      return result;
    },
  };
}
