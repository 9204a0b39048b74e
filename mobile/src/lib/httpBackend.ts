import {
  calls,
  LIVE_PATH,
  REQUEST_TIMEOUT_MS,
  serverMessageSchema,
  type CallSpec,
} from '@evenway/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import type {
  Backend,
  CallResult,
  LiveConnection,
  LiveListener,
} from '../ports/backend.ts';
import type { LocalFile } from '../ports/files.ts';
import { parseJson } from '../utils/parseJson.ts';

/** React Native's FormData takes the file's description; a browser's needs a Blob. */
type ToFormPart = (file: LocalFile) => LocalFile | Blob | Promise<Blob>;

const refusalSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

function describeRequest(
  spec: CallSpec,
  input: object,
  filePart: LocalFile | Blob | undefined,
): AxiosRequestConfig {
  const fields: Record<string, unknown> = { ...input };
  const url = spec.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  const hasBody = spec.method !== 'GET' && spec.method !== 'DELETE';
  if (hasBody && !spec.fileField) {
    return { url, data: fields };
  }
  // String() joins an array with commas, which is how the server reads lists.
  const texts = Object.entries(fields)
    .filter(([, value]) => [value ?? []].flat().length > 0)
    .map(([name, value]) => [name, String(value)]);
  if (!spec.fileField) {
    return { url, params: Object.fromEntries(texts) };
  }
  const form = new FormData();
  texts.forEach(([name, text]) => form.append(name, text));
  if (filePart) {
    form.append(spec.fileField, filePart as Blob);
  }
  // Unless told, axios labels the form as URL-encoded on a phone.
  return {
    url,
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
  };
}

function readResponse<Reply>(
  spec: CallSpec,
  { status, data }: AxiosResponse<string>,
): CallResult<Reply> {
  if (status < 200 || status >= 300) {
    const { code, message } = refusalSchema.safeParse(parseJson(data)).data
      ?.error ?? { code: '', message: '' };
    return { ok: false, failure: { kind: 'refused', status, code, message } };
  }
  if (spec.reply instanceof z.ZodString) {
    return { ok: true, reply: data as Reply };
  }
  const reply = status === 204 ? {} : parseJson(data);
  // A Wi-Fi sign-in page answers 200 too, and must not pass for an acknowledgement.
  return reply
    ? { ok: true, reply: reply as Reply }
    : { ok: false, failure: { kind: 'unreachable' } };
}

function openSocket(url: string, listener: LiveListener): LiveConnection {
  const socket = new WebSocket(url.replace(/^http/, 'ws') + LIVE_PATH);
  socket.onopen = () => listener.onOpen();
  socket.onclose = ({ code }) => listener.onClose(code ?? 0);
  // Every error is followed by a close.
  socket.onerror = () => {};
  socket.onmessage = ({ data }) => {
    // A newer server may send kinds that this version does not know.
    const message = serverMessageSchema.safeParse(parseJson(data)).data;
    if (message) {
      listener.onMessage(message);
    }
  };
  return {
    send(message) {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(JSON.stringify(message));
      }
    },
    close: () => socket.close(),
  };
}

export function createHttpBackend(
  address: string,
  toFormPart: ToFormPart = file => file,
): Backend {
  const url = address.replace(/\/+$/, '');
  const http = axios.create({
    baseURL: url,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
  });
  return {
    url,
    async call(name, input, { language, accessToken, file }) {
      const spec: CallSpec = calls[name];
      try {
        const filePart = file && (await toFormPart(file));
        const request = describeRequest(spec, input, filePart);
        const response = await http.request<string>({
          ...request,
          method: spec.method,
          headers: {
            ...request.headers,
            'Accept-Language': language,
            Authorization: accessToken && `Bearer ${accessToken}`,
          },
        });
        return readResponse(spec, response);
      } catch {
        return { ok: false, failure: { kind: 'unreachable' } };
      }
    },
    openLive: listener => openSocket(url, listener),
  };
}
