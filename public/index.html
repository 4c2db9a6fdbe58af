<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:"
    />
    <title>Whisky Journal</title>
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f4eee2" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#1c1619" />
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="icon" href="icon.svg" />
    <link rel="apple-touch-icon" href="icon-180.png" />
    <!-- Text stays invisible until its font has come. -->
    <link rel="preload" href="fonts/Cabin-Regular.ttf" as="font" crossorigin />
    <link rel="preload" href="fonts/Cabin-SemiBold.ttf" as="font" crossorigin />
    <style>
      @font-face {
        font-family: Cabin-Regular;
        src: url(fonts/Cabin-Regular.ttf);
      }
      @font-face {
        font-family: Cabin-SemiBold;
        src: url(fonts/Cabin-SemiBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        /* A pull at the top would reload an installed app. */
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
        background: light-dark(#f4eee2, #1c1619);
      }
      #root {
        display: flex;
      }
      /* The navigators hide covered screens this way. A list that loses its size loses its place. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Whisky Journal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
