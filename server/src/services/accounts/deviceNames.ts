// In order: Edge also calls itself Chrome, Chrome Safari, and Android Linux.
const BROWSERS = {
  Edge: /Edg\w*\//,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /AppleWebKit/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};
// The phone app's requests bear the name of the system's HTTP library.
const APPS = { 'The app on Android': /^okhttp/, 'The app on iPhone or iPad': /CFNetwork/ };

/** Enough for a person to tell their own devices apart. */
export function deviceNameOf(userAgent = ''): string | null {
  const [app, browser, system] = [APPS, BROWSERS, SYSTEMS].map(
    (patterns) => Object.entries(patterns).find(([, pattern]) => pattern.test(userAgent))?.[0],
  );
  return app ?? (browser && system ? `${browser} on ${system}` : null);
}
