<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Misbah</title>
    <link rel="icon" href="data:," />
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
      * {
        scrollbar-width: none;
      }
      .preview {
        flex: 1;
        display: flex;
        gap: 32px;
        padding: 24px;
        justify-content: center;
        align-items: flex-start;
        overflow: auto;
        background: #cfd6df;
        font:
          14px system-ui,
          sans-serif;
        color: #121a24;
      }
      .preview iframe {
        flex: none;
        width: 390px;
        height: min(844px, 100% - 20px);
        border: 10px solid #121a24;
        border-radius: 36px;
      }
      .preview aside {
        width: 340px;
        display: grid;
        gap: 10px;
        padding: 20px;
        border-radius: 20px;
        background: #fff;
      }
      .preview label,
      .preview li {
        display: flex;
        gap: 12px;
        justify-content: space-between;
        align-items: center;
      }
      .preview h2 {
        margin: 4px 0;
        font-size: 16px;
      }
      .preview ul {
        display: grid;
        gap: 6px;
        margin: 0;
        padding: 0;
        max-height: 280px;
        overflow: auto;
        font-size: 12px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
