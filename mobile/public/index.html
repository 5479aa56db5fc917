<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F8F9FB" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8f9fb;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #c9cdd2 transparent;
      }
      input:placeholder-shown {
        text-overflow: ellipsis;
      }
      /* Drawn inside the element, so that a scrolling pane cannot clip it. The white line shows it on dark fills. */
      :focus-visible:not(input, textarea, :is(div, section)[tabindex='-1']) {
        outline: 2px solid #335627;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fff;
      }
      :is(div, section)[tabindex='-1']:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Merchant Payments needs JavaScript. Ứng dụng cần JavaScript để hoạt động.</noscript>
    <div id="root"></div>
  </body>
</html>
