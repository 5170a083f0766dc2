<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#fff9f3" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1d1a26" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <title>Aile Panosu</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#fff9f3, #1d1a26);
      }
      #root {
        display: flex;
      }
      /* The pale inner ring shows on purple grounds. */
      :focus-visible {
        outline: 2px solid light-dark(#6450b8, #c2b4f7);
        outline-offset: -2px;
      }
      :is(button, [role='tab'], [aria-checked]):focus-visible {
        outline-offset: 2px;
        box-shadow: 0 0 0 2px light-dark(#fff9f3, #1d1a26);
        z-index: 1;
      }
      [aria-invalid='true']:focus-visible {
        outline-color: light-dark(#b3372c, #ffa79d);
      }
    </style>
  </head>
  <body>
    <noscript>Uygulamayı açmak için tarayıcınızda JavaScript açık olmalı.</noscript>
    <div id="root"></div>
  </body>
</html>
