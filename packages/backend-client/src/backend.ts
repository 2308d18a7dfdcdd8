import {
  mediaReplySchema,
  pullReplySchema,
  pushReplySchema,
  sessionSchema,
  type Credentials,
  type PendingChange,
} from '@junk-journal/records';
import { z } from 'zod';
import { BackendFailure } from './backend-failure';
import { createRequester, type BackendOptions } from './request';

/** React Native's FormData cannot hold bytes: it reads a file from its address. */
export interface NativeFile {
  uri: string;
  name: string;
  type: string;
}

export type UploadFile = Uint8Array | Blob | NativeFile;

export function formWithFile(file: UploadFile): FormData {
  const form = new FormData();
  const part = file instanceof Uint8Array ? new Blob([file as Uint8Array<ArrayBuffer>]) : file;
  form.append('file', part as Blob);
  return form;
}

const bytesSchema = z.custom<ArrayBuffer>().transform((buffer) => new Uint8Array(buffer));

export function createBackend(options: BackendOptions) {
  const request = createRequester(options);
  const openSession = (path: string) => (credentials: Credentials) =>
    request({ method: 'POST', path, body: credentials, reply: sessionSchema, anonymous: true });

  return {
    request,
    signUp: openSession('/auth/sign-up'),
    signIn: openSession('/auth/sign-in'),
    signOut: () => request({ method: 'POST', path: '/auth/sign-out' }),

    push: (changes: readonly PendingChange[], timezone?: string) =>
      request({ method: 'POST', path: '/sync', body: { changes, timezone }, reply: pushReplySchema }),

    pull: (since: number) =>
      request({ method: 'GET', path: '/sync', query: { since }, reply: pullReplySchema }),

    /** One day's page, the visits and the preferences. Its cursor means nothing. */
    pullDay: (date: string) => request({ method: 'GET', path: `/sync/days/${date}`, reply: pullReplySchema }),

    /** Gives the picture's key: `key` where given, else the SHA-256 of its bytes. */
    async uploadMedia(file: UploadFile, key?: string): Promise<string> {
      const body = formWithFile(file);
      return (
        await request({ method: 'POST', path: '/media', query: { key }, body, reply: mediaReplySchema })
      ).key;
    },

    /** Null while the device that holds the picture has yet to upload it. */
    async downloadMedia(key: string): Promise<Uint8Array | null> {
      try {
        return await request({ method: 'GET', path: `/media/${key}`, binary: true, reply: bytesSchema });
      } catch (failure) {
        if (failure instanceof BackendFailure && failure.code === 'http-404') return null;
        throw failure;
      }
    },
  };
}

export type Backend = ReturnType<typeof createBackend>;
