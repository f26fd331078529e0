<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>Tender Management</title>
    <link rel="icon" href="/assets/mark.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-180.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script type="module" src="/index.ts"></script>
  </head>
  <body>
    <noscript>Tender Management needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
