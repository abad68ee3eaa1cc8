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
    <title>Throughline</title>
    <link rel="icon" href="../../packages/map/src/linkPage/logo.svg" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body></body>
</html>
