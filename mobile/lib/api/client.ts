import { create } from 'axios';
import { useServerAddress } from '@/stores/serverAddress';

const TIMEOUT_MS = 15_000;

const baseUrlOf = ({ address }: { address: string }): string => `${address}/api`;

/**
 * The one HTTP client. The session store adds the token and hears refusals through interceptors.
 * It rejects with axios's own errors; `problemOf` puts one into words.
 */
export const api = create({
  baseURL: baseUrlOf(useServerAddress.getState()),
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

useServerAddress.subscribe((server) => {
  api.defaults.baseURL = baseUrlOf(server);
});
