<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/favicon.svg" />
    <title>Gablebid admin</title>
  </head>
  <body>
    <noscript>Switch on JavaScript to manage your team.</noscript>
    <script type="module" src="./src/main.ts"></script>
  </body>
</html>
