import axios, { type AxiosResponse } from 'axios';
import type { RawReply } from './fileMover';
import { CALL_PATIENCE_MS, unlessStalled, type Guard } from './stallGuard';

type Method = 'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE';

interface Extras {
  query?: object;
  body?: object;
  cancel?: AbortSignal;
}

export interface Reply extends RawReply {
  headers: AxiosResponse['headers'];
}

/** Calls to one server. They resolve whatever the status, and reject only with `Unreachable`. */
export class Client {
  constructor(
    private readonly serverUrl: string,
    readonly headers: Record<string, string>,
  ) {}

  urlOf(path: string): string {
    return this.serverUrl.replace(/\/$/, '') + path;
  }

  send(method: Method, path: string, { query, body, cancel }: Extras = {}): Promise<Reply> {
    const request = async ({ signal, keepAlive }: Guard): Promise<Reply> => {
      const { status, headers, data } = await axios.request<string>({
        method,
        url: this.urlOf(path),
        params: query,
        data: body,
        headers: this.headers,
        signal,
        onUploadProgress: body && keepAlive,
        onDownloadProgress: keepAlive,
        // Phones and browsers follow a redirect regardless, but drop the key before they reach another host.
        maxRedirects: 0,
        responseType: 'text',
        validateStatus: null,
      });
      return { status, headers, body: data };
    };
    return unlessStalled(CALL_PATIENCE_MS, request, cancel);
  }
}

/** A tag for paths, so that an id or a pasted token stays one segment. */
export function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}
