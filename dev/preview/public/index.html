<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trail Camera Photo</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        color-scheme: light dark;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      /* A desktop window shows the app as a phone-sized column. */
      @media (min-width: 600px) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
          background: #899284;
        }
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 24px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p style="margin: auto; font: 15px system-ui">Compiling the app. The first visit can take a minute.</p>
    </div>
  </body>
</html>
