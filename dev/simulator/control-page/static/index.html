<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Larum simulator</title>
    <link rel="icon" href="/brand-mark.svg" />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/page.js"></script>
  </head>
  <body>
    <header>
      <img src="/brand-mark.svg" alt="" width="40" height="40" />
      <h1>Larum simulator</h1>
      <output id="request-status"></output>
    </header>
    <main>
      <div>
        <section data-url="/sections/homes"></section>
        <section data-url="/sections/unpaired"></section>
      </div>
      <div>
        <section data-url="/sections/server"></section>
        <section data-url="/sections/messages"></section>
      </div>
    </main>
  </body>
</html>
