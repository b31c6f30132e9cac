{{define "title"}}Test {{.App.Name}}{{end}}

{{define "head"}}
<meta name="robots" content="noindex" />
<meta property="og:title" content="Help test {{.App.Name}}" />
<meta property="og:description" content="{{.OwnerName}} invites you to try it on Android before it launches." />
{{if .IconPath}}<meta property="og:image" content="{{.IconURL}}" />{{end}}
{{end}}

{{define "content"}}
<section class="card centered">
  {{if .IconPath}}
  <img class="app-icon" src="{{.IconPath}}" alt="" />
  {{else}}
  <div class="app-icon" aria-hidden="true">{{.Initial}}</div>
  {{end}}
  <div>
    <p class="lead">{{.OwnerName}} invites you to test</p>
    <h1>{{.App.Name}}</h1>
  </div>
  {{with .App.Price}}
  <p class="notice warning">This app costs <strong>{{.}}</strong> on Google Play, also for testers.</p>
  {{end}}
  <a class="button" href="{{.PlayURL}}">Get Dozen on Google Play</a>
  <a class="button secondary" href="{{.AppURL}}">Open in Dozen</a>
</section>

<section class="card">
  <h2>How it works</h2>
  <ol class="steps">
    <li>
      <strong>Get Dozen and sign in</strong>
      <p class="caption">It’s free, and it opens on this invite. You need an Android phone.</p>
    </li>
    <li>
      <strong>Install the app</strong>
      <p class="caption">Dozen shows you how to join the test on Google Play.</p>
    </li>
    <li>
      <strong>Open it once a day</strong>
      <p class="caption">For at least 14 days. You don’t need an app of your own.</p>
    </li>
  </ol>
</section>

<p class="notice caption">
  Don’t see the invite in Dozen? Tap “Join with an invite” and paste this page’s link, or the code
  <strong>{{.Token}}</strong>
</p>
{{end}}
