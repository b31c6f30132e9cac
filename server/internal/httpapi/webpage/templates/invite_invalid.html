{{define "title"}}Invite no longer valid{{end}}

{{define "head"}}<meta name="robots" content="noindex" />{{end}}

{{define "content"}}
<section class="card centered">
  <div class="app-icon" aria-hidden="true">!</div>
  <h1>Invite no longer valid</h1>
  <p class="lead">It has expired or was withdrawn, or the test is over.</p>
  <p class="notice">Ask the person who invited you for a new link.</p>
</section>
{{end}}
