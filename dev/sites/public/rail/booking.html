<!DOCTYPE html>
<html lang="en" style="--hue: 262">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <script src="/bridge.js"></script>
    <title>Book a berth</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/site.css" />
  </head>
  <body>
    <header>
      <strong>The Sleeper</strong>
      <nav><a href="/">Night trains</a></nav>
    </header>
    <main>
      <h1>Book a berth</h1>
      <p>We hold your bed for two days, free of charge.</p>
      <form onsubmit="event.preventDefault(); document.getElementById('confirmation').hidden = false">
        <label>Passenger name <input name="passenger" autocomplete="off" /></label>
        <label
          >Destination
          <select name="destination">
            <option>Venice</option>
            <option>Hamburg</option>
            <option>Amsterdam</option>
          </select></label
        >
        <label>Requests <textarea name="requests">A lower bunk, please</textarea></label>
        <button>Hold my berth</button>
      </form>
      <p id="confirmation" role="status" hidden>Your berth is on hold.</p>
    </main>
  </body>
</html>
