import type { AxiosRequestConfig } from 'axios';
import { api } from './client';
import { NOT_OUR_SERVER } from './problem';

// A Wi-Fi login page answers 200 too, and must not pass for a save.
async function exchange<T>(request: AxiosRequestConfig): Promise<T> {
  const { data, status } = await api.request<T>(request);
  if (status !== 204 && (typeof data !== 'object' || data === null)) throw Error(NOT_OUR_SERVER);
  return data;
}

export const getJson = <T>(url: string, params?: object, signal?: AbortSignal): Promise<T> =>
  exchange({ url, params, signal });

export const postJson = <T>(url: string, data: object = {}, timeout?: number): Promise<T> =>
  exchange({ method: 'POST', url, data, timeout });

export const patchJson = <T>(url: string, data: object): Promise<T> =>
  exchange({ method: 'PATCH', url, data });

export const deleteJson = <T>(url: string): Promise<T> => exchange({ method: 'DELETE', url });
