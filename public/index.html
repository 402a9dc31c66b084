<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="theme-color" content="#242F5C">
    <title>Ahon</title>
    <link rel="icon" href="/icon.svg">
    <link rel="manifest" href="/manifest.json">
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; background: #242F5C; }
      ::selection { color: #FFFFFF; background: #1565C0; }
      :where(.view) { display: flex; flex-direction: column; flex-shrink: 0; align-content: flex-start; align-items: stretch; position: relative; z-index: 0; box-sizing: border-box; min-width: 0; min-height: 0; margin: 0; padding: 0; border: 0 solid; background-color: transparent; }
      :where(.text) { box-sizing: border-box; position: relative; font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif; text-align: start; white-space: pre-wrap; overflow-wrap: break-word; }
      [data-tappable] { cursor: pointer; touch-action: manipulation; }
      [data-tappable]:active { opacity: 0.6; }
      #root { display: flex; }
      #root:empty { background: url(/icon.svg) center / 160px no-repeat; }
    </style>
  </head>
  <body>
    <noscript>Ahon needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
