<!DOCTYPE html>
<html lang="en" style="--hue: 160">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <script src="/bridge.js"></script>
    <title>Your device</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/site.css" />
  </head>
  <body>
    <header><strong>Mirror</strong></header>
    <main>
      <h1>Your device</h1>
      <dl>
        <dt>Viewport</dt>
        <dd id="viewport"></dd>
        <dt>Screen</dt>
        <dd id="screen"></dd>
        <dt>User agent</dt>
        <dd id="user-agent"></dd>
      </dl>
    </main>
    <script>
      function showDevice() {
        document.getElementById('viewport').textContent = `${innerWidth} × ${innerHeight}`;
        document.getElementById('screen').textContent = `${screen.width} × ${screen.height}`;
        document.getElementById('user-agent').textContent = navigator.userAgent;
      }
      addEventListener('resize', showDevice);
      showDevice();
    </script>
  </body>
</html>
