<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta
      name="description"
      content="Equipment and book lending for workplaces, clubs and classrooms" />
    <meta name="theme-color" content="#1976d2" />
    <title>Lendcrate</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/main.tsx"></script>
  </head>
  <body>
    <main id="root"></main>
    <noscript>Lendcrate needs JavaScript.</noscript>
  </body>
</html>
