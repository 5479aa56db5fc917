<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hướng dẫn sử dụng · Merchant Payments</title>
    <style>
      @font-face {
        font-family: 'League Spartan';
        src: url('../mobile/assets/fonts/LeagueSpartan_400Regular.ttf');
        font-display: swap;
      }
      @font-face {
        font-family: 'League Spartan';
        font-weight: 600;
        src: url('../mobile/assets/fonts/LeagueSpartan_600SemiBold.ttf');
        font-display: swap;
      }
      body {
        margin: 0;
        background: #f8f9fb;
        color: #161a15;
        font:
          1.125rem/1.55 'League Spartan',
          sans-serif;
      }
      main {
        max-width: 52rem;
        margin: auto;
        padding: 24px 16px 64px;
      }
      h1,
      h2,
      h3 {
        margin: 1.6em 0 0.4em;
        color: #335627;
        line-height: 1.3;
      }
      h1 {
        margin-top: 0.5em;
      }
      a {
        color: #446e37;
      }
      li {
        margin: 4px 0;
      }
      blockquote {
        margin: 16px 0;
        padding: 1px 16px;
        border-radius: 10px;
        background: #ebf4e7;
      }
      img {
        display: block;
        max-width: 100%;
        max-height: 40rem;
        margin: 24px auto;
        border: 1px solid #e8eaed;
        border-radius: 16px;
      }
      table {
        width: 100%;
        margin: 16px 0;
        border-collapse: collapse;
        background: #fff;
        font-size: 1rem;
      }
      th,
      td {
        padding: 10px 12px;
        border-bottom: 1px solid #e8eaed;
        text-align: left;
        vertical-align: top;
      }
      th {
        background: #eff0f2;
      }
    </style>
  </head>
  <body>
    <main><!-- guide --></main>
  </body>
</html>
