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
          <a href="#score">Scoring</a> <a href="#team">Team meets</a> <a href="#reports">Results</a>
          <a href="#hosting">Hosting</a> <a href="#progress">Seasons</a>
          <a href="#csv">Spreadsheets</a> <a href="#sync">Two phones</a>
          <a href="#backup">Backup</a> <a href="#password">Password</a>
          <a href="#feedback">Feedback</a>
        </nav>
      </div>
    </header>
    <main>
      <section id="score">
        <h2>Score a meet</h2>
        <ol>
          <li>
            On <b>Home</b>, tap <b>Add a gymnast</b>, or <a href="#csv">import your roster</a>.
          </li>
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
        <ul>
          <li>
            <b>Wrong score?</b> Type over it, or tap <b>Undo</b>. If it belongs to someone else,
            choose <b>Move this score</b> from the dots.
          </li>
          <li><b>Several judges, or D and E?</b> Tap the calculator above the keyboard.</li>
          <li>
            <b>Interrupted?</b> What you typed is kept, and Home offers <b>Continue typing</b>.
          </li>
          <li>
            <b>An old season?</b> A meet remembers each gymnast’s team and level. Correct them with
            <b>Change team or level</b> under her scores.
          </li>
        </ul>
        <p>
          Your own events, levels and meet types are under <b>Settings</b>, where one tap adds the
          Xcel divisions, or Varsity and JV as levels.
        </p>
      </section>
      <section id="team">
        <h2>Run a team meet</h2>
        <ol>
          <li>
            In the meet’s form, set how many <b>Top scores</b> count. <b>Add opponent</b> needs only
            a school’s name.
          </li>
          <li>
            Open <b>Line-ups</b> and tap the names in order. A routine’s dots mark an exhibition or
            a scratch, or count it for another team.
          </li>
          <li>
            Score by event. The button above the list jumps to the other team’s next routine, and
            the scoreboard follows.
          </li>
          <li>
            In <b>Team Results</b>, tap a team to see which scores count. Its dots add a deduction,
            or take an opponent’s event totals.
          </li>
        </ol>
        <p>
          A winner is named once every routine is in. If some never will be, choose
          <b>Finish meet</b> in the meet’s menu.
        </p>
      </section>
      <section id="reports">
        <h2>Send the results</h2>
        <ul>
          <li>
            <b>Meet Report</b> places each gymnast within her level and division. Tap a column to
            sort. <b>Email</b> attaches exactly the rows that you see, as a page (HTML), a
            spreadsheet (CSV) or both. The printer icon prints it or saves a PDF.
          </li>
          <li>
            <b>Email scores</b>, on the Meets tab, sends chosen gymnasts from chosen meets. For one
            family, open the gymnast and tap <b>Email</b>.
          </li>
          <li>
            <b>Share score</b>, at the top of a gymnast’s scores, makes a short text message. The
            menu beside it makes a picture.
          </li>
        </ul>
        <p>
          For Gmail on an iPhone, or any other app, tap <b>Share</b> instead of <b>Open email</b>.
        </p>
      </section>
      <section id="hosting">
        <h2>Host a meet</h2>
        <ol>
          <li>
            In the meet’s form, open <b>Hosting, places and events</b> and turn on
            <b>I’m hosting this meet</b>.
          </li>
          <li>In <b>Entries</b>, give out divisions and numbers, and mark who is absent.</li>
          <li>While scoring, type a card’s number in <b>Find by number</b>.</li>
          <li>
            <b>Awards</b> steps through each group, ending with first place. It also prints the list
            and the score cards.
          </li>
        </ol>
      </section>
      <section id="progress">
        <h2>Follow a season</h2>
        <ul>
          <li><b>Follow on Home</b>, in a gymnast’s menu, keeps her latest result in view.</li>
          <li><b>Add places</b>, under her scores, records the places that were announced.</li>
          <li>
            <b>Progress</b> charts any event. Her best and average are for her latest level, and
            leave out zeros and partial All Arounds.
          </li>
          <li>
            A <b>target</b>, such as 36.000 twice to move up, shows how far she has to go. Add one
            with the flag on Progress.
          </li>
          <li>
            <b>View scores</b>, in a team’s menu, has everyone’s averages and the team’s totals.
          </li>
          <li>
            <b>Next season</b>, in the Roster’s menu, moves gymnasts up or marks who has left. Past
            meets stay as they were.
          </li>
        </ul>
      </section>
      <section id="csv">
        <h2>Bring in a spreadsheet</h2>
        <p>
          Choose <b>Import CSV</b> in the menu of Home, the Roster or a meet. It takes a roster, a
          list of entries or a meet’s results, with one gymnast per row and a heading over each
          column. Save the sheet as <b>CSV UTF-8</b>, or copy its cells and paste them.
        </p>
        <p>
          Chalkbook asks about anything that is missing, and shows what is new and which rows have a
          problem before anything changes. <b>Export CSV</b> writes your roster. It has no scores; a
          backup does.
        </p>
      </section>
      <section id="sync">
        <h2>Score on two phones</h2>
        <ol>
          <li>
            In the meet’s menu, choose <b>Send this meet</b>. To share everything, use
            <b>Settings › Sync › Send file</b>.
          </li>
          <li>
            On the other phone, save the file, open <b>Settings › Sync</b> and tap
            <b>Choose file</b>.
          </li>
          <li>Check the list of changes and confirm. Send a file back the same way.</li>
        </ol>
        <p>
          Repeat as often as you like, with any number of phones on the same version of Chalkbook. A
          gymnast or meet that you both typed becomes one, as long as the names (and the meet’s
          date) match. If you gave one routine different scores, you choose which stays. If
          something shows up twice, edit one to match the other and choose <b>Merge</b>.
        </p>
      </section>
      <section id="backup">
        <h2>Back up and restore</h2>
        <p>
          In <b>Settings</b>, <b>Backup</b> and <b>Save to a folder</b> make one file with
          everything. Keep it somewhere other than this phone. <b>Restore</b> replaces all data with
          a backup. It can also take you back to before a recent restore, sync or import, or to the
          copy that Chalkbook makes each day. <b>Import from the free edition</b> adds that
          edition’s scores to yours.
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
