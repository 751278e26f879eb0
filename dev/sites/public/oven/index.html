<!DOCTYPE html>
<html lang="en" style="--hue: 22">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <script src="/bridge.js"></script>
    <title>Sourdough starter guide</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/site.css" />
  </head>
  <body>
    <header>
      <strong>Warm Oven</strong>
      <nav><a href="http://rail.localhost:PORT/">Night trains</a></nav>
    </header>
    <article>
      <h1>Sourdough starter guide</h1>
      <svg class="hero" viewBox="0 0 340 160" aria-hidden="true">
        <path d="M80 130c-8-56 38-88 90-88s98 32 90 88z" fill="#fde6bf" />
        <path d="m122 96 22-28m14 32 26-34m12 34 22-26" stroke="#b4541b" stroke-width="7" stroke-linecap="round" />
      </svg>
      <p>A starter needs flour, water and about a week on the kitchen counter.</p>
      <ol>
        <li>Stir 50 g of rye flour into 50 g of warm water.</li>
        <li>Each day, discard half and add the same again.</li>
        <li>Bake when it doubles within six hours.</li>
      </ol>
    </article>
    <footer>Warm Oven is a sample site.</footer>
  </body>
</html>
