{{define "title"}}Account deleted{{end}}
{{define "content"}}
<h1>Your account is deleted</h1>
<p class="notice success">Your profile, apps, reports and messages are gone, and every phone is signed out.</p>
<section class="card">
  <h2>What only you can remove</h2>
  <ul>
    <li>Uninstall Dozen to remove what is stored on your phone.</li>
    <li>Leave the tester group in Google Groups. Dozen has no access to your Google account.</li>
  </ul>
</section>
{{end}}
