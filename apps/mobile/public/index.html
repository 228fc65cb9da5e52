<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#14632f" />
    <meta name="color-scheme" content="only light" />
    <title>Field Harvest</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="stylesheet" href="/app/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
  </body>
</html>
