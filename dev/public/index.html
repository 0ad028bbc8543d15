<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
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
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone has no scroll bars that take up width. */
      * {
        scrollbar-width: none;
      }
      /* Gives the element that measures the safe area a phone's insets. */
      body > div[style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }
      /* The browser's switch ignores thumbColor while it is on. */
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
