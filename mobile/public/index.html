<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #121212;
      }
      #root {
        display: flex;
      }
      /* React Navigation takes a covered screen out of the layout, and its list would lose its place. */
      [aria-hidden="true"][style*="display: none"]:has(main) {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>%WEB_TITLE% needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
