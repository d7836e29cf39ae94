<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- Without interactive-widget, Chrome on Android lays its keyboard over pinned buttons. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- A room's URL contains its code, which must stay out of search results and other sites' logs. -->
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="strict-origin" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f7f8fa;
      }
      #root {
        display: flex;
        flex: 1;
      }
      noscript p {
        margin: 48px 24px;
        font:
          20px/1.4 system-ui,
          sans-serif;
        text-align: center;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121212;
          color: #ffffff;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>This page needs JavaScript. If you need help now, call out loud for staff.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
