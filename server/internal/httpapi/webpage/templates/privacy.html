{{define "title"}}Privacy{{end}}
{{define "content"}}
<h1>Privacy</h1>
<p class="lead">Dozen stores what the exchange needs to work. It has no ads and no analytics, sells nothing about you, and never asks for Play Console access.</p>

<section class="card">
  <h2>What is stored</h2>
  <dl>
    <dt>Your account</dt>
    <dd>Sign-in email, tester email, display name, country, time zone, Android version, your settings and when you were last active. With Google sign-in, the id of your Google account.</dd>
    <dt>Your apps</dt>
    <dd>Name, package id, icon, description, requirements, access notes, test plan, release notes, invites, application drafts and an unfinished registration.</dd>
    <dt>Your testing</dt>
    <dd>Handshakes, each time you tap “Open app”, flags, notes, credits and your activity score.</dd>
    <dt>The installed check</dt>
    <dd>After you allow it, and also in the background: whether each app you agreed to test is installed, its version and the store it came from. Your other apps are never listed or checked.</dd>
    <dt>Reports and messages</dt>
    <dd>Their text, your screenshots without location or other metadata, and your phone’s model and Android version.</dd>
    <dt>Safety</dt>
    <dd>Members you block, what you report to moderators with a copy of the reported text, and moderators’ decisions.</dd>
    <dt>Sign-ins and notifications</dt>
    <dd>A random id for each signed-in phone, and your inbox. To limit sign-in attempts, keyed hashes of your email and IP address for about a day. Request logs hold neither.</dd>
    <dt>Purchases</dt>
    <dd>A hash of each purchase token, and the token itself until Google Play confirms it. Dozen never sees payment details.</dd>
  </dl>
</section>

<section class="card">
  <h2>Who sees it</h2>
  <ul>
    <li><strong>Members</strong> see your display name, rank, activity, completion rate and apps. Nobody sees your sign-in or tester email in Dozen.</li>
    <li><strong>The owner of an app you test</strong> sees your testing days, flags, reports, notes and messages, and your copy’s version and store.</li>
    <li><strong>Anyone with your invite link</strong> sees your display name, and that app’s name, package id, icon, description and price.</li>
    <li><strong>Moderators</strong> see your tests with their days and flags, bug reports with their screenshots, and reported or disputed content.</li>
    <li><strong>Google</strong> confirms Google sign-ins and purchases. The tester group and closed tests are Google’s services, under its own privacy policy.</li>
    <li><strong>The providers</strong> that host Dozen and deliver its email handle this data for Dozen.</li>
  </ul>
</section>

<section class="card">
  <h2>Deleting your account</h2>
  <p>Delete it from Profile in the app, or <a href="/delete-account">on this site</a>. That removes your profile, apps, reports, messages, drafts, credits, devices and images. Only this is kept:</p>
  <ul>
    <li>Hashes of used purchase tokens, so that a purchase is never credited twice.</li>
    <li>If you were suspended, a keyed hash of your sign-in email, so that the suspension continues.</li>
    <li>The dates and outcomes of tests and moderation decisions, without your name, addresses or text, because other members’ history depends on them.</li>
    <li>If you were a moderator, the reasons you gave for decisions about others, without your name.</li>
  </ul>
</section>

<section class="card">
  <h2>Questions</h2>
  <p>For a copy of your data, a correction or anything else, write to <a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>.</p>
</section>
{{end}}
