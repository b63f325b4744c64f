import { useEffect, useState } from 'react';
import App from '../../App';
import { storeSampleSeason } from '../sample/storeSampleSeason';
import { browserServices } from '../services';
import { hasQueryFlag, setQueryFlag } from '../services/conditions';
import { clearAllStorage } from '../services/storage';
import DeveloperPanel from './DeveloperPanel';
import OutboxDialog from './OutboxDialog';
import './preview.css';

/** Removes "?sample" from the address first, so that a reload keeps later edits. */
async function loadSampleIfRequested() {
  if (!hasQueryFlag('sample')) return;
  const isDiskFull = hasQueryFlag('diskFull');
  setQueryFlag('sample', false);
  setQueryFlag('diskFull', false);
  await clearAllStorage();
  await storeSampleSeason(browserServices);
  setQueryFlag('diskFull', isDiskFull);
}

export default function Preview() {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    loadSampleIfRequested().then(() => setIsReady(true));
  }, []);

  return (
    <div className="preview">
      <main className="phone">{isReady && <App services={browserServices} />}</main>
      <DeveloperPanel />
      <OutboxDialog />
    </div>
  );
}
