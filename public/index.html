<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- The browser itself refuses any request to another origin. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data: 'unsafe-inline' 'unsafe-eval'; form-action 'none'"
    />
    <meta name="color-scheme" content="only light" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f2f2f7;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Trip Journal needs JavaScript.</noscript>
    <div id="root" role="main"></div>
    <!-- A browser loads its date data on first use. This spends that time while the app's script is on its way. -->
    <script>
      setTimeout(() => new Intl.DateTimeFormat().format());
    </script>
  </body>
</html>
