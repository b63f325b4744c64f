<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      name="description"
      content="How to score a gymnastics meet, send results and sync phones with Chalkbook."
    />
    <title>Chalkbook Help</title>
    <style>
      :root {
        color-scheme: light dark;
        --header: #33339c;
        --background: #f3f4fb;
        --surface: #fff;
        --text: #191a2e;
        --muted: #5a5d78;
        --link: #3f3db8;
        --tint: #e3e3fc;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --header: #1d1f45;
          --background: #0f1022;
          --surface: #1a1c34;
          --text: #ececf8;
          --muted: #a7aac6;
          --link: #aeb2ff;
          --tint: #32357a;
        }
      }
      body {
        margin: 0;
        background: var(--background);
        color: var(--text);
        font:
          17px/1.55 system-ui,
          sans-serif;
      }
      header {
        background: var(--header);
        color: #fff;
        border-bottom: 4px solid #ffc94d;
      }
      header div,
      main {
        max-width: 720px;
        margin: auto;
        padding: 16px;
      }
      h1 {
        margin: 24px 0 0;
        font-size: 2.2rem;
        line-height: 1.1;
      }
      h1 span {
        color: #ffc94d;
      }
      nav {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        margin: 20px 0 16px;
      }
      nav a {
        padding: 10px 16px;
        border-radius: 24px;
        background: #ffffff24;
        color: #fff;
        font-size: 15px;
        text-decoration: none;
      }
      section {
        margin-bottom: 12px;
        padding: 4px 20px;
        border-radius: 16px;
        background: var(--surface);
      }
      h2 {
        margin: 16px 0 8px;
        font-size: 1.35rem;
      }
      a {
        color: var(--link);
        overflow-wrap: anywhere;
      }
      ol,
      ul {
        padding-left: 24px;
      }
      li {
        margin: 8px 0;
      }
      li::marker {
        color: var(--link);
        font-weight: 700;
      }
      code {
        padding: 1px 6px;
        border-radius: 6px;
        background: var(--tint);
        font-size: 0.9em;
      }
      table {
        width: 100%;
        border-collapse: collapse;
        font-variant-numeric: tabular-nums;
      }
      th,
      td {
        padding: 8px 8px 8px 0;
        border-bottom: 1px solid var(--tint);
        text-align: left;
      }
      th {
        color: var(--muted);
        font-size: 15px;
      }
    </style>
  </head>
  <body>
    <header>
      <div>
        <h1>Chalkbook <span>Help</span></h1>
        <p>Gymnastics scores on your phone. No account, and no signal needed.</p>
        <nav aria-label="Topics">
          <a href="#score">Scoring</a> <a href="#reports">Reports</a>
          <a href="#progress">Progress</a> <a href="#sync">Two phones</a>
          <a href="#backup">Backup</a> <a href="#csv">CSV</a> <a href="#password">Password</a>
          <a href="#feedback">Feedback</a>
        </nav>
      </div>
    </header>
    <main>
      <section id="score">
        <h2>Score a meet</h2>
        <ol>
          <li>Add a school, a team and its gymnasts from <b>Home</b> or <b>Roster</b>.</li>
          <li>Tap <b>New Meet</b> and tick the teams that compete.</li>
          <li>
            Tap an event, type each score and tap <b>Next</b>. A green tick means it is stored. Or
            tap a gymnast to enter all her events, then <b>Save</b>.
          </li>
        </ol>
        <p>With three or more digits you can leave out the point:</p>
        <table>
          <tr>
            <th>You type</th>
            <th>The score</th>
          </tr>
          <tr>
            <td><code>925</code> or <code>9,25</code></td>
            <td>9.250</td>
          </tr>
          <tr>
            <td><code>100</code></td>
            <td>10.000</td>
          </tr>
          <tr>
            <td><code>14566</code></td>
            <td>14.566</td>
          </tr>
        </table>
        <p>
          Scores run from 0 to 20, with up to three decimals. Type the point for a score under 3.
          Zero is a score; an empty field is none. The All Around says “partial” until every event
          is in.
        </p>
        <p>
          A meet remembers the team and level that each gymnast had. When you type in an old season,
          use <b>Change team or level</b> under her scores. Your own events, levels and meet types
          are under <b>Settings</b>, where one tap adds the Xcel divisions, or Varsity and JV as
          levels so that they can be ranked apart.
        </p>
      </section>
      <section id="reports">
        <h2>Send the results</h2>
        <ul>
          <li>
            <b>Meet Report</b> ranks the gymnasts. Tap a column to sort, and pick a level to rank it
            alone. <b>Email</b> attaches exactly the rows that you see, as a page to print (HTML), a
            spreadsheet (CSV) or both.
          </li>
          <li>
            <b>Team Results</b> adds each team’s top scores on every event. Set how many count, and
            tap a team to see which did.
          </li>
          <li>
            <b>Email scores</b>, on the Meets tab, sends chosen gymnasts from chosen meets, each
            placed within her level. For one family, open the gymnast and tap <b>Email</b>.
          </li>
          <li><b>Share score</b>, at the top of a gymnast’s scores, makes a short text message.</li>
        </ul>
        <p>Without a mail app, Chalkbook offers your other apps instead.</p>
      </section>
      <section id="progress">
        <h2>Follow a gymnast</h2>
        <p>
          On <b>Progress</b>, pick a gymnast and an event. Her best is marked in gold. A partial All
          Around is drawn hollow and left out of her best and average.
        </p>
      </section>
      <section id="sync">
        <h2>Score on two phones</h2>
        <ol>
          <li>
            On each phone, open <b>Settings › Sync</b>, tap <b>Send file</b> and share it with the
            other.
          </li>
          <li>Save the file that you receive, then tap <b>Choose file</b>.</li>
          <li>Check the list of changes and tap <b>Sync</b>.</li>
        </ol>
        <p>
          Repeat as often as you like, with any number of phones. A gymnast or meet that you both
          typed becomes one, as long as the names (and the meet’s date) match. If you both scored
          the same routine, the later score stays. If something shows up twice, edit one to match
          the other and choose <b>Merge</b>.
        </p>
      </section>
      <section id="backup">
        <h2>Back up and restore</h2>
        <p>
          <b>Settings › Backup</b> makes one file with everything. Keep it somewhere other than this
          phone. <b>Restore</b> replaces all data with a backup, and can take you back to before any
          of the last three restores or syncs that changed something.
          <b>Import from the free edition</b> adds that edition’s scores to yours.
        </p>
      </section>
      <section id="csv">
        <h2>Bring in a roster</h2>
        <p>
          Make a spreadsheet with one gymnast per row and the columns <code>school</code>,
          <code>team</code>, <code>team_gender</code>, <code>first_name</code>,
          <code>last_name</code>, <code>gender</code> and <code>level</code>, in any order. You can
          leave <code>team_gender</code> blank. Save it as <b>CSV UTF-8</b>, then choose
          <b>Import CSV</b> in the Roster’s menu.
        </p>
        <p>
          You see what is new, and any rows with a problem, before anything changes. Gymnasts who
          are already on that team stay as they are, unless you tick the offer to update their
          levels. <b>Export CSV</b> makes the same kind of file. It has no scores; a backup does.
        </p>
      </section>
      <section id="password">
        <h2>Set a password</h2>
        <p>
          Turn on <b>Settings › Password</b>, and Chalkbook asks for it at launch and after five
          minutes away. Five wrong tries bring a 30-second wait. It is a screen lock, not
          encryption, and backup files have no password.
        </p>
        <p>
          Nobody can reset it. If you forget it, uninstall Chalkbook, which erases its data, then
          install it again and restore a backup.
        </p>
      </section>
      <section id="feedback">
        <h2>Send feedback</h2>
        <p>
          Write to <a href="mailto:feedback@chalkbook.example">feedback@chalkbook.example</a>. Tell
          us what you tapped, what you expected, and the version at the bottom of Settings. Backups
          hold children’s names, so please don’t attach one.
        </p>
      </section>
    </main>
  </body>
</html>
