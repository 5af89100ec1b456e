<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <meta name="color-scheme" content="only light" />
    <title>Pilotlight</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icons/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f5f7fb;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/app/icons/favicon.svg') center / 76px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Pilotlight needs JavaScript. Turn it on and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
