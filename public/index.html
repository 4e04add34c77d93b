<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#E4DFFF" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>Daystrand</title>
    <script src="/generated/preloadWorker.js" type="module" async></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background-color: light-dark(#e4dfff, #05040f);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
    </style>
  </head>
  <body>
    <noscript>Daystrand needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
