<!DOCTYPE html>
<html lang="en" style="--hue: 262">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <script src="/bridge.js"></script>
    <title>Night trains across Europe</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/site.css" />
  </head>
  <body>
    <header>
      <strong>The Sleeper</strong>
      <nav><a href="/booking">Book a berth</a></nav>
    </header>
    <main>
      <article>
        <h1>Night trains across Europe</h1>
        <svg class="hero" viewBox="0 0 340 160" aria-hidden="true">
          <circle cx="276" cy="40" r="16" fill="#fff7d6" />
          <path d="M0 120 60 62l48 44 54-62 70 70 44-30 64 40v36H0z" fill="#1e1650" opacity="0.45" />
          <path d="M0 112h232q26 0 34 28H0zm0 32h340v16H0z" fill="#171040" />
          <path d="M12 123h216" stroke="#ffd977" stroke-width="8" stroke-dasharray="16 9" />
        </svg>
        <p id="lead">
          Leave Vienna at dusk and have breakfast beside a canal in Venice. The night train is a hotel that moves while
          you sleep.
        </p>
        <p>
          Most lines open their bookings half a year ahead. Weekend beds go first, so midweek travellers get the best
          <a href="#fares">fares</a>.
        </p>
        <h2 id="fares">Fares from Vienna</h2>
        <table>
          <tr class="fare">
            <td>Venice</td>
            <td>€49</td>
          </tr>
          <tr class="fare">
            <td>Hamburg</td>
            <td>€59</td>
          </tr>
          <tr class="fare">
            <td>Amsterdam</td>
            <td>€79</td>
          </tr>
        </table>
        <p>Pack earplugs and water, and keep your passport within reach for the border.</p>
      </article>
    </main>
    <aside>
      <h2>Links to try</h2>
      <a href="http://oven.localhost:PORT/">Bread for the journey</a>
      <a href="http://radio.localhost:PORT/" target="_blank">Night radio, in a new tab</a>
      <button onclick="window.open('http://device.localhost:PORT/')">Your device, in a pop-up</button>
      <a href="/dining-car">Dining car, by a redirect</a>
      <a href="mailto:desk@rail.example?subject=Berths">E-mail the ticket desk</a>
      <a href="tel:+15550100">Call the ticket desk</a>
      <a href="http://down.localhost:PORT/">A site that is down</a>
      <a href="http://slow.localhost:PORT/">A site that never answers</a>
      <a href="file:///timetable.txt">A local file, which is refused</a>
    </aside>
    <footer>The Sleeper is a sample site. Its fares are made up.</footer>
  </body>
</html>
