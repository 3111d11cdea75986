<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      /* A wide window shows the app at a phone's size. The transform keeps sheets inside it. */
      @media (min-width: 600px) {
        html {
          display: flex;
          background: #d9dbe6;
        }
        html body {
          width: 390px;
          max-height: 844px;
          margin: auto;
          clip-path: inset(0 round 24px);
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
