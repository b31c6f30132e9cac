{{define "title"}}Enter your code{{end}}
{{define "content"}}
<h1>Enter your code</h1>
<p class="lead">We sent 6 digits to <strong>{{.Email}}</strong>. They work for 10 minutes.</p>

<form class="card" method="post" action="/delete-account/confirm">
  <input name="email" type="hidden" value="{{.Email}}" />
  <div class="field">
    <label for="code">Code</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required
      {{if .ProblemCode}}aria-invalid="true" aria-describedby="problem"{{end}} />
    {{with .ProblemCode}}
    <p id="problem" class="field-error" role="alert">
      {{if eq . "invalid_code"}}That code is wrong or has expired. Check it, or ask for a new one.
      {{else if eq . "rate_limited"}}Too many wrong codes were entered. Try again tomorrow.
      {{else}}We couldn’t delete the account. Try again in a few minutes.{{end}}
    </p>
    {{end}}
  </div>
  <p class="notice warning">This can’t be undone. Your apps, reports and credits are deleted with the account.</p>
  <button class="button destructive">Delete my account</button>
</form>

<form method="post" action="/delete-account">
  <input name="email" type="hidden" value="{{.Email}}" />
  <button class="button secondary">Send a new code</button>
</form>
{{end}}
