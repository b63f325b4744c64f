import { CONDITION_LABELS, hasQueryFlag, setQueryFlag } from '../services/conditions';
import { clearAllStorage } from '../services/storage';

function loadSampleSeason() {
  setQueryFlag('sample', true);
  window.location.reload();
}

async function resetData() {
  await clearAllStorage();
  window.location.reload();
}

export default function DeveloperPanel() {
  return (
    <aside className="panel" aria-label="Developer panel">
      <h2>Developer panel</h2>
      <p>The phone app, running in a browser. Both buttons replace the data stored here.</p>
      <button onClick={loadSampleSeason}>Load sample season</button>
      <button onClick={resetData}>Reset data</button>
      <fieldset>
        <legend>Simulate</legend>
        {Object.entries(CONDITION_LABELS).map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              defaultChecked={hasQueryFlag(name)}
              onChange={({ target }) => setQueryFlag(name, target.checked)}
            />
            {label}
          </label>
        ))}
      </fieldset>
    </aside>
  );
}
