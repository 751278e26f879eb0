<!DOCTYPE html>
<html lang="en" style="--hue: 195">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <script src="/bridge.js"></script>
    <title>Night radio</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/site.css" />
  </head>
  <body>
    <header><strong>Long Wave</strong></header>
    <main>
      <h1>Night radio</h1>
      <svg class="hero" viewBox="0 0 340 160" aria-hidden="true">
        <path
          d="M90 72v16m20-30v44m20-60v76m20-52v28m20-62v96m20-72v48m20-60v72m20-50v28m20-20v12"
          stroke="#fff"
          stroke-width="9"
          stroke-linecap="round"
        />
      </svg>
      <p>A low hum to fall asleep to. Press play, then switch tabs.</p>
      <audio controls loop></audio>
    </main>
    <script src="/hum.js"></script>
  </body>
</html>
