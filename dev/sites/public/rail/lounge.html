<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="refresh" content="0; url=http://radio.localhost:PORT/" />
    <script src="/bridge.js"></script>
    <title>The lounge car has moved</title>
    <link rel="icon" href="data:," />
  </head>
</html>
