<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{template "title" .}} · Dozen</title>
    <link rel="icon" href="/assets/logo.svg" />
    <link rel="stylesheet" href="/assets/site.css" />
    {{block "head" .}}{{end}}
  </head>
  <body>
    <header class="brand">
      <img src="/assets/logo.svg" width="44" height="44" alt="" />
      <p><strong>Dozen</strong><span class="caption">Twelve testers. Fourteen days.</span></p>
    </header>
    <main>{{template "content" .}}</main>
    <footer>
      <a href="/terms">Terms</a>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete account</a>
    </footer>
  </body>
</html>
