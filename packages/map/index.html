<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="Throughline" />
    <meta
      property="og:description"
      content="See it on the map and get driving directions."
    />
    <title>Throughline</title>
    <link rel="icon" href="/src/linkPage/logo.svg" />
    <script type="module" src="/src/main.ts"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to see this map.</noscript>
  </body>
</html>
