<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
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
    </style>
  </head>
  <body>
    <noscript>Uygulamayı açmak için tarayıcınızda JavaScript açık olmalı.</noscript>
    <div id="root"></div>
  </body>
</html>
