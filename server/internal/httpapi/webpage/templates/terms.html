{{define "title"}}Terms of use{{end}}
{{define "content"}}
<h1>Terms of use</h1>
<p class="lead">Dozen is an exchange: you test other developers’ Android apps, and they test yours. These are the rules that keep it fair.</p>

<section class="card">
  <h2>Testing</h2>
  <ul>
    <li>Accepting a handshake or an offer commits you to opening that app every day, for 14 to 21 days.</li>
    <li>Use the apps yourself. Scripts, emulator farms and extra accounts are not allowed.</li>
    <li>If you remove an app or miss two days, your test is flagged. After 24 hours it is dropped, and you lose the credits that it earned you.</li>
    <li>Never ask for or offer a rating or a review. Dozen rewards testing only.</li>
  </ul>
</section>

<section class="card">
  <h2>What you post</h2>
  <ul>
    <li>Register only apps that you have the right to publish.</li>
    <li>No malware, spam, scams, harassment, hate or sexual content, in apps, names, reports or messages.</li>
    <li>Never share or ask for Play Console credentials. Dozen never asks for them.</li>
    <li>What you post stays yours. You allow Dozen to store it and show it to the members it is meant for.</li>
    <li>Keep unreleased apps and their access notes to yourself.</li>
  </ul>
</section>

<section class="card">
  <h2>Credits</h2>
  <p>Credits boost your app in Discovery. They have no cash value, can’t be transferred, and end with your account. If Google Play refunds a purchase, its credits are taken back.</p>
</section>

<section class="card">
  <h2>Moderation</h2>
  <p>You can report any member, app, report or message, and block any member. Moderators can remove content, archive an app or suspend an account, and record a reason each time. To appeal, write to <a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>.</p>
</section>

<section class="card">
  <h2>What Dozen can’t promise</h2>
  <p>Dozen is not affiliated with Google. Only Play Console decides whether a closed test counts and whether an app gets production access. Apps under test come from other members and are not reviewed by Dozen, so install them with the care you would give any unfinished app.</p>
</section>

<section class="card">
  <h2>Leaving</h2>
  <p>You can <a href="/delete-account">delete your account</a> at any time. The <a href="/privacy">privacy page</a> says what is stored until then.</p>
</section>
{{end}}
