import { expect } from 'vitest';

/** A customer's browser with scripts off: it keeps cookies, follows redirects and posts forms. */
export function customerBrowser(cookie = '') {
  async function request(url: string, init: RequestInit = {}) {
    const response = await fetch(url, { ...init, redirect: 'manual', headers: { cookie } });
    cookie = response.headers.get('set-cookie')?.split(';')[0] ?? cookie;
    const markup = await response.text();
    const next = response.headers.get('location');
    if (next) return request(new URL(next, url).href);
    const text = markup.replace(/<[^>]*>/g, '').replace(/\s+/g, ' ');
    return { url, status: response.status, headers: response.headers, markup, text };
  }

  function post(url: string, fields = {}, photos?: Uint8Array[]) {
    if (!photos) return request(url, { method: 'POST', body: new URLSearchParams(fields) });
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.set(name, String(value));
    for (const photo of photos) body.append('photos', new Blob([photo]), 'photo.jpg');
    return request(url, { method: 'POST', body });
  }

  /** The same browser, for a request whose answer it will drop. */
  const twin = () => customerBrowser(cookie);
  return { open: (url: string) => request(url), post, twin };
}

export function expectInactive({ status, text }: { status: number; text: string }) {
  expect(status).toBe(410);
  expect(text).toContain('This link is no longer active');
  expect(text).not.toMatch(/Polar Service|Dock Street/);
}

export const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');
