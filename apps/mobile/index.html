<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>School Timetable</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* An input shows focus by its underline, and a title takes it only for Tab to go on from there. */
      h1,
      input,
      textarea {
        outline: none;
      }
      /* A cell or a heading of a grid. */
      .spot:active {
        box-shadow: inset 0 0 0 200px color-mix(in srgb, CanvasText 13%, transparent);
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #2b2b2b;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/index.web.js"></script>
  </body>
</html>
