import { isAxiosError } from 'axios';
import { labelCodeIn } from '@emw/core/rules/labels';
import { getJson } from '@/lib/api/json';
import { problemOf } from '@/lib/api/problem';
import { device } from '@/stores/device';

export interface Miss {
  title: string;
  message: string;
}

const NOT_A_LABEL: Miss = {
  title: 'Not a unit label',
  message: 'A label has ten letters and digits beside its QR code.',
};
const NOT_AUTHORIZED: Miss = {
  title: 'Not authorized',
  message: 'This code belongs to no unit in your workspace. If you typed it, check it again.',
};
const NOT_DOWNLOADED: Miss = {
  title: 'Not downloaded',
  message: 'This unit is not on this device. Try again when you have a connection.',
};

/** The unit's id. Only the server can say that a code is not this firm's. */
export async function findUnit(text: string, online: boolean): Promise<string | Miss> {
  const code = labelCodeIn(text);
  if (!code) return NOT_A_LABEL;
  const [downloaded] = device().view.where('equipment', 'qrCode', code);
  if (downloaded) return downloaded.id;
  if (!online) return NOT_DOWNLOADED;
  try {
    return (await getJson<{ id: string }>(`/labels/${code}`)).id;
  } catch (error) {
    const { code: cause, message } = problemOf(error);
    if (cause === 'not_authorized') return NOT_AUTHORIZED;
    // A phone can believe that it is online and reach nothing.
    const wasAnswered = isAxiosError(error) && error.response !== undefined;
    return {
      title: wasAnswered ? 'The code could not be looked up' : NOT_DOWNLOADED.title,
      message,
    };
  }
}
