<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>Levelpeg</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside>
      <h1>Levelpeg</h1>
      <p>
        A browser preview of the phone app. What you type stays in this browser.
      </p>
      <p><a href="?sample=site">Open the sample site</a></p>
      <p>Six crews and eight weeks of results, in a database of their own.</p>
      <p><a href="./">Open your own data</a></p>
    </aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
