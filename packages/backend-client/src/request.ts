import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { BackendFailure, failureOf } from './backend-failure';

export const TIMEOUT_MS = 15_000;

export interface BackendOptions {
  /** The API's address, ending in `/api`. */
  baseUrl: string;
  getToken(): string | null | undefined;
  /** Gets the token that failed, so that a late 401 need not end a newer session. */
  onUnauthorized(token: string): void;
  timeoutMs?: number;
}

export interface Call<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `baseUrl`, starting with a slash. */
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  /** JSON, or a FormData. */
  body?: unknown;
  /** The reply's schema. Leave it out where the reply is empty. */
  reply?: z.ZodType<Reply>;
  /** Sends no token. */
  anonymous?: boolean;
  /** Reads the reply as an ArrayBuffer. */
  binary?: boolean;
  signal?: AbortSignal;
}

export type Requester = <Reply = void>(call: Call<Reply>) => Promise<Reply>;

export function createRequester(options: BackendOptions): Requester {
  const http = axios.create({
    baseURL: options.baseUrl,
    timeout: options.timeoutMs ?? TIMEOUT_MS,
    validateStatus: null,
  });

  return async <Reply>({ method, path, query, body, reply, anonymous, binary, signal }: Call<Reply>) => {
    const token = anonymous ? undefined : options.getToken();
    const config: AxiosRequestConfig = {
      method,
      url: path,
      params: query,
      data: body,
      signal,
      responseType: binary ? 'arraybuffer' : 'json',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        // Left alone, axios labels both as URL-encoded forms in React Native.
        ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
        ...(body === undefined && { 'Content-Type': false }),
      },
    };
    const response = await http.request(config).catch(() => {
      throw new BackendFailure('offline');
    });

    if (response.status >= 300) {
      const failure = failureOf(response.status, response.data, !anonymous);
      if (failure.kind === 'unauthorized' && token) options.onUnauthorized(token);
      throw failure;
    }
    if (!reply) return undefined as Reply;
    const checked = reply.safeParse(response.data);
    if (checked.success) return checked.data;
    throw new BackendFailure('server', 'unreadable-reply', 'The app cannot read the server’s answer');
  };
}
