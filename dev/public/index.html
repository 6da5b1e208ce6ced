<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        background: #0b0c10;
        overflow: hidden;
        overscroll-behavior: none;
        user-select: none;
      }
      #root {
        display: flex;
      }
      [data-touch-surface] {
        touch-action: none;
      }
      /* A modal that opens before any input focuses its backdrop. */
      [aria-hidden='true']:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
