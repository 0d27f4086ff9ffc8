<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#02180C" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #fafcf8;
      }
      #root {
        display: flex;
      }
      /* This blue stands out on both the light page and the dark header. `:where` lets a control draw its own. */
      :where(:focus-visible) {
        outline: 3px solid #3d8bfd;
        outline-offset: 2px;
      }
      div[tabindex='0']:not([role]):focus-visible {
        outline-offset: -3px;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
