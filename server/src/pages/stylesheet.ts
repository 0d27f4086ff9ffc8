import { palette } from '@emw/core/brand';

const colours = Object.entries(palette)
  .map(([name, value]) => `--${name}: ${value};`)
  .join(' ');

const fontFace = (file: string, weight: number): string =>
  `@font-face { font-family: Brand; src: url(${file}); font-weight: ${weight}; font-display: swap; }`;

export const STYLESHEET = `
${fontFace('regular.ttf', 400)}
${fontFace('bold.ttf', 700)}
:root { ${colours} color-scheme: light; }
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--page); color: var(--ink);
  font: 1rem/1.5 Brand, system-ui, sans-serif; overflow-wrap: anywhere;
}
header {
  padding: 32px 0 56px; color: var(--surface);
  background: linear-gradient(135deg, var(--night), var(--pine) 45%, var(--forest));
  clip-path: polygon(0 0, 100% 0, 100% calc(100% - 24px), 0 100%);
}
header > *, main, footer { max-width: 40rem; margin: 0 auto; padding: 0 16px; }
main, form, .card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
main { padding-top: 16px; }
footer { padding-block: 24px 48px; color: var(--muted); font-size: 0.875rem; }
h1 { font-size: 1.625rem; line-height: 1.25; letter-spacing: -0.02em; padding-block: 8px 4px; }
h2 { font-size: 1.125rem; line-height: 1.3; }
a { color: var(--forest); }
footer a, summary { display: inline-block; padding-block: 13px; }
footer a { margin-right: 16px; }
:focus-visible { outline: 3px solid var(--info); outline-offset: 2px; }

.eyebrow { font-size: 0.8125rem; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
.eyebrow::before {
  content: ''; display: inline-block; width: 24px; height: 4px; margin-right: 8px;
  border-radius: 2px; background: var(--lime); vertical-align: middle;
}
.card {
  padding: 24px 16px; border: 1px solid var(--border); border-radius: 20px;
  background: var(--surface); box-shadow: 0 4px 16px var(--divider);
}
.banner { padding: 16px; border-radius: 16px; background: var(--mint); color: var(--forest); font-weight: 700; }
.banner.trouble { background: var(--dangerSoft); color: var(--danger); }
.banner.neutral { background: var(--neutralSoft); color: var(--neutral); }
.hint { color: var(--muted); font-size: 0.875rem; font-weight: 400; }
.error { color: var(--danger); font-size: 0.875rem; font-weight: 700; }

.field { display: grid; grid-template-columns: minmax(0, 1fr); gap: 4px; }
label, summary { font-weight: 700; }
summary { display: list-item; color: var(--forest); cursor: pointer; }
input, textarea {
  width: 100%; min-height: 56px; padding: 15px 16px; font: inherit; color: inherit;
  border: 1px solid var(--inputBorder); border-radius: 18px; background: var(--surface);
}
textarea { resize: vertical; }
[aria-invalid='true'] { border: 2px solid var(--danger); }
#code { font-size: 1.375rem; font-weight: 700; letter-spacing: 0.2em; }
input[type='file'] { padding: 4px; color: var(--muted); }
button, ::file-selector-button {
  min-height: 54px; padding: 0 16px; font: inherit; font-weight: 700; cursor: pointer;
  border: 0; border-radius: 16px; background: var(--forest); color: var(--surface);
}
button.secondary, ::file-selector-button { background: var(--mint); color: var(--forest); }
::file-selector-button { min-height: 48px; margin-right: 8px; border-radius: 14px; }
button:hover { filter: brightness(0.95); }
button:active { filter: brightness(0.85); }
/* The second of two taps on the page before must not land on an answer, which is final. */
button[name='answer'] { animation: not-yet 0.8s; }
@keyframes not-yet { from, to { pointer-events: none; } }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 12px 0; text-align: left; vertical-align: top; border-bottom: 1px solid var(--divider); }
tr > :last-child { width: 1%; padding-left: 16px; text-align: right; white-space: nowrap; }
thead th { padding-top: 0; color: var(--muted); font-size: 0.875rem; }
tfoot :is(th, td) { padding-bottom: 0; border: 0; font-size: 1.125rem; font-weight: 700; }

@media (min-width: 600px) { .card { padding: 24px; } }
@media print {
  header { padding: 0; background: none; color: inherit; }
  form { display: none; }
}
`;
