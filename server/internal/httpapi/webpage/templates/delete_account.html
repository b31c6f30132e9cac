{{define "title"}}Delete your account{{end}}
{{define "content"}}
<h1>Delete your account</h1>
<p class="lead">You don’t need the app for this. We email you a code to confirm that the account is yours.</p>

<form class="card" method="post" action="/delete-account">
  <div class="field">
    <label for="email">The email you sign in with</label>
    <input id="email" name="email" type="email" autocomplete="email" placeholder="you@example.com" required value="{{.Email}}"
      {{if .ProblemCode}}aria-invalid="true" aria-describedby="problem"{{end}} />
    {{with .ProblemCode}}
    <p id="problem" class="field-error" role="alert">
      {{if eq . "invalid_request"}}Enter a whole email address, such as you@example.com.
      {{else if eq . "not_found"}}No Dozen account uses this address. Try the other addresses you may have signed in with.
      {{else if eq . "rate_limited"}}Too many codes were requested. Try again in an hour.
      {{else}}We couldn’t send the code. Try again in a few minutes.{{end}}
    </p>
    {{end}}
  </div>
  <button class="button">Email me a code</button>
</form>

<section class="card">
  <h2>What happens</h2>
  <ul>
    <li>Your profile, apps, reports, messages, drafts, images and credits are deleted at once, for good.</li>
    <li>Your running tests end. Other members keep their credits, and owners are offered a replacement tester.</li>
    <li>The <a href="/privacy">privacy page</a> lists the little that is kept.</li>
  </ul>
</section>
{{end}}
