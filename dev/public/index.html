<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="same-origin" />
    <title>Pilcrow preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: Canvas;
        overflow: clip;
      }
      #root {
        display: flex;
        user-select: none;
      }
      * {
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }
      :focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/preview-config.js"></script>
    <script src="/dev/preview.bundle?platform=web&dev=true"></script>
  </body>
</html>
